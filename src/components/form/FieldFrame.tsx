import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../Text';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface FieldFrameProps extends FieldLabelProps {
  error?: string;
  /** Shown opposite the label, such as a character count. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** The classes of the box around an input or a selected value. */
export function getInputClasses(hasError: boolean, isFocused = false): string {
  const border = hasError ? 'border-danger' : isFocused ? 'border-brand' : 'border-transparent';
  return `min-h-12 flex-row items-center gap-2 rounded-control border bg-muted px-3.5 ${border}`;
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}

export function FieldFrame({
  label,
  hint,
  isOptional,
  error,
  accessory,
  children,
}: FieldFrameProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-2">
        <Text variant="label" color="secondary" className="flex-1">
          {label}
          {isOptional && (
            <Text variant="caption" color="tertiary">{` · ${t('common.optional')}`}</Text>
          )}
        </Text>
        {accessory}
      </View>
      {children}
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="caption" color="tertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}
