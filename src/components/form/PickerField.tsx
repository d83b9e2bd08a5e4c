import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconSource } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, getInputClasses, type FieldLabelProps } from './FieldFrame';

interface PickerFieldProps extends FieldLabelProps {
  /** Undefined while nothing is selected. */
  valueText: string | undefined;
  onPress: () => void;
  /** An optional field offers this once it has a value. */
  onClear?: () => void;
  icon?: IconSource;
  error?: string;
  children?: ReactNode;
}

/** A field whose value is chosen elsewhere: in a sheet or a system picker. */
export function PickerField({
  valueText,
  onPress,
  onClear,
  icon = ChevronDown,
  children,
  ...frame
}: PickerFieldProps) {
  const { t } = useTranslation();
  const canClear = frame.isOptional && onClear !== undefined && valueText !== undefined;
  return (
    <FieldFrame {...frame}>
      <View className={getInputClasses(!!frame.error)}>
        <Touchable
          aria-label={frame.label}
          aria-valuetext={valueText}
          onPress={() => onPress()}
          className="min-h-11 flex-1 flex-row items-center gap-2"
        >
          <Text variant="prose" color={valueText ? 'primary' : 'tertiary'} className="flex-1">
            {valueText ?? t('common.choose')}
          </Text>
          {!canClear && <Icon source={icon} size={20} color="tertiary" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon={X}
            size={20}
            color="tertiary"
            label={t('common.clearField', { label: frame.label })}
            onPress={onClear}
            className="-mr-3"
          />
        )}
      </View>
      {children}
    </FieldFrame>
  );
}
