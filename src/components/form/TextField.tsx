import { useState } from 'react';
import { View } from 'react-native';
import type { FieldProps } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { countCharacters } from '../../lib/fieldValidation';
import { Text } from '../Text';
import { TextInput, type TextInputProps } from '../TextInput';
import { FieldFrame, getInputClasses, type FieldLabelProps } from './FieldFrame';

/** A single-line field shows its counter from this share of the limit. */
const COUNTER_THRESHOLD = 0.7;

export interface TextFieldProps
  extends FieldProps<string>, FieldLabelProps, Omit<TextInputProps, 'value' | 'onChange'> {
  suffix?: string;
}

function CharacterCounter({ count, limit }: { count: number; limit: number }) {
  const { formatNumber } = useFormatters();
  return (
    <Text variant="caption" color={count > limit ? 'danger' : 'tertiary'}>
      {formatNumber(count)}/{formatNumber(limit)}
    </Text>
  );
}

export function TextField({
  label,
  hint,
  isOptional,
  value,
  onChange,
  onUpdate: _onUpdate,
  error,
  rule,
  suffix,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const count = countCharacters(value);
  const limit = rule?.maxLength;
  const hasCounter =
    limit !== undefined && (inputProps.multiline || count > limit * COUNTER_THRESHOLD);

  return (
    <FieldFrame
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={error}
      accessory={hasCounter && <CharacterCounter count={count} limit={limit} />}
    >
      <View className={getInputClasses(!!error, isFocused)}>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={inputProps.multiline && { minHeight: 132, textAlignVertical: 'top' }}
          {...inputProps}
        />
        {suffix !== undefined && <Text color="tertiary">{suffix}</Text>}
      </View>
    </FieldFrame>
  );
}
