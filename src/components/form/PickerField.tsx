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

export interface PickerLabelProps extends FieldLabelProps {
  /** A filter without a value matches everything, and says so. */
  isFilter?: boolean;
}

interface PickerFieldProps extends PickerLabelProps {
  /** Undefined while nothing is selected. */
  valueText: string | undefined;
  onPress: () => void;
  /** An optional field or a filter offers this once it has a value. */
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
  isFilter = false,
  children,
  ...frame
}: PickerFieldProps) {
  const { t } = useTranslation();
  const text = valueText ?? (isFilter ? t('common.all') : undefined);
  const canClear =
    (isFilter || frame.isOptional) && onClear !== undefined && valueText !== undefined;
  return (
    <FieldFrame {...frame}>
      <View className={getInputClasses(!!frame.error)}>
        <Touchable
          aria-label={frame.label}
          aria-valuetext={text}
          onPress={() => onPress()}
          className="min-h-11 flex-1 flex-row items-center gap-2"
        >
          <Text variant="prose" color={text ? 'primary' : 'tertiary'} className="flex-1">
            {text ?? t('common.choose')}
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
