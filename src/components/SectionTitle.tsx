import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionTitleProps {
  title: string;
  /** A small grey label above a group of rows, instead of a large title. */
  isSubtle?: boolean;
  action?: { label: string; onPress: () => void };
}

export function SectionTitle({ title, isSubtle = false, action }: SectionTitleProps) {
  return (
    <View className="mt-2 min-h-11 flex-row items-center gap-3 px-4">
      <Text
        role="heading"
        variant={isSubtle ? 'caption' : 'sectionTitle'}
        weight={isSubtle ? 'semibold' : 'bold'}
        color={isSubtle ? 'tertiary' : 'primary'}
        className="flex-1"
      >
        {title}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-end justify-center"
        >
          <Text variant="caption" color="tertiary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
