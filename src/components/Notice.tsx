import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface NoticeProps {
  icon: IconSource;
  tone?: Tone;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Notice({
  icon,
  tone = 'info',
  title,
  message,
  action,
  className = '',
}: NoticeProps) {
  const { background, content } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={`flex-row items-center gap-3 rounded-control px-3.5 ${background} ${className}`}
    >
      <Icon source={icon} color={content} />
      {/* The action moves below the text when it would leave the text too narrow. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 py-3">
        <View className="shrink grow basis-40">
          {title !== undefined && (
            <Text weight="semibold" color={content}>
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text variant="caption" color={content}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="-my-2 min-h-11 min-w-11 items-end justify-center"
          >
            <Text variant="label" color={content} className="text-right">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
