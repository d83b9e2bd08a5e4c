import { View } from 'react-native';
import { DebouncedSearchField, type DebouncedSearchFieldProps } from '../DebouncedSearchField';
import { ActiveFilterChips, type ActiveFilter } from './ActiveFilterChips';
import { FilterButton } from './FilterButton';

interface FilterBarProps {
  search: DebouncedSearchFieldProps;
  filterLabel: string;
  activeFilters: ActiveFilter[];
  onOpenFilters: () => void;
}

/** A list's search field and filter button, above its active filters. */
export function FilterBar(props: FilterBarProps) {
  return (
    <View className="gap-1 pb-1">
      <View className="flex-row gap-2 px-4">
        <View className="flex-1">
          <DebouncedSearchField {...props.search} />
        </View>
        <FilterButton
          label={props.filterLabel}
          activeCount={props.activeFilters.length}
          onPress={props.onOpenFilters}
        />
      </View>
      <ActiveFilterChips filters={props.activeFilters} />
    </View>
  );
}
