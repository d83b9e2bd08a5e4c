import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './Option';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** Forms wrap their chips; a filter bar scrolls from edge to edge. */
  layout?: 'scroll' | 'wrap';
}

export function ChipGroup<Value>({
  options,
  value,
  onChange,
  layout = 'scroll',
}: ChipGroupProps<Value>) {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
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
