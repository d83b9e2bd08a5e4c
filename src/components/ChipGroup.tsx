import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps, Option } from './Option';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** Forms wrap their chips; a filter bar scrolls from edge to edge. */
  layout?: 'scroll' | 'wrap';
}

interface OptionChipProps<Value> extends Option<Value> {
  isSelected: boolean;
  onChange: (value: Value) => void;
}

function OptionChip<Value>({ value, label, isSelected, onChange }: OptionChipProps<Value>) {
  return <Chip label={label} isSelected={isSelected} onPress={() => onChange(value)} />;
}

// `memo` drops the type parameter.
const MemoizedOptionChip = memo(OptionChip) as typeof OptionChip;

export function ChipGroup<Value>({
  options,
  value,
  onChange,
  layout = 'scroll',
}: ChipGroupProps<Value>) {
  const chips = options.map((option) => (
    <MemoizedOptionChip
      key={String(option.value)}
      {...option}
      isSelected={option.value === value}
      onChange={onChange}
    />
  ));
  if (layout === 'wrap') return <View className="flex-row flex-wrap gap-x-2">{chips}</View>;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {chips}
      </ScrollView>
    </View>
  );
}
