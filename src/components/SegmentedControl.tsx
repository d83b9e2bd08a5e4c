import { View } from 'react-native';
import { shadows } from '../theme/tokens';
import type { ChoiceProps } from './Option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Sizes the segments to their labels, for use inside a header. */
  isCompact?: boolean;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-control bg-muted px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`py-1 ${isCompact ? '' : 'flex-1'}`}
          >
            <View
              className={`min-h-9 grow justify-center rounded-tag px-3 ${isSelected ? 'bg-background' : 'bg-transparent'}`}
              style={isSelected ? { boxShadow: shadows.segment } : undefined}
            >
              <Text
                variant="label"
                color={isSelected ? 'primary' : 'tertiary'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
