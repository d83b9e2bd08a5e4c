import { useState, type ComponentType } from 'react';
import { useForm, type FieldErrors, type FieldProps } from '../../hooks/useForm';
import type { FieldRule } from '../../lib/fieldValidation';
import { useSheet } from '../sheets/SheetContext';
import { FilterSheetFrame } from './FilterSheetFrame';

export interface FilterFieldsProps<Filters> {
  getField: <Name extends keyof Filters & string>(name: Name) => FieldProps<Filters[Name]>;
}

interface FilterOptions<Filters> {
  /** The sheet's title and the filter button's label. */
  title: string;
  /** JSON values, as in `useForm`. A filter is active while it differs from its default. */
  defaults: Filters;
  rules?: Partial<Record<string, FieldRule>>;
  validate?: (filters: Filters) => FieldErrors<Filters>;
  /** Renders the sheet's fields. */
  Fields: ComponentType<FilterFieldsProps<Filters>>;
  /** The chip label of each filter. Only the labels of active filters are shown. */
  getLabels: (filters: Filters) => Record<keyof Filters, string | null | undefined>;
  searchPlaceholder: string;
}

interface FilterFormProps<Filters> {
  options: FilterOptions<Filters>;
  initialValues: Filters;
  onApply: (filters: Filters) => void;
}

function FilterForm<Filters extends object>(props: FilterFormProps<Filters>) {
  const { defaults, rules, validate, Fields } = props.options;
  const form = useForm({
    initialValues: props.initialValues,
    rules,
    validate,
    isOpenToGuests: true,
    onSubmit: async (filters) => props.onApply(filters),
  });
  return (
    <FilterSheetFrame onApply={form.submit} onReset={() => props.onApply(defaults)}>
      <Fields getField={form.getField} />
    </FilterSheetFrame>
  );
}

/** The search text and the filters of a list. Spread `barProps` into a `FilterBar`. */
export function useFilters<Filters extends object>(options: FilterOptions<Filters>) {
  const { title, defaults, getLabels, searchPlaceholder } = options;
  const openSheet = useSheet();
  const [filters, setFilters] = useState(defaults);
  const [q, setQuery] = useState('');

  const labels = getLabels(filters);
  const activeFilters = (Object.keys(defaults) as (keyof Filters)[]).flatMap((name) => {
    const label = labels[name];
    if (!label || filters[name] === defaults[name]) return [];
    return [{ label, onClear: () => setFilters({ ...filters, [name]: defaults[name] }) }];
  });

  async function openFilterSheet() {
    const appliedFilters = await openSheet<Filters>({
      title,
      render: (close) => <FilterForm options={options} initialValues={filters} onApply={close} />,
    });
    if (appliedFilters) setFilters(appliedFilters);
  }

  function clearAll() {
    setFilters(defaults);
    setQuery('');
  }

  return {
    filters,
    /** The debounced, trimmed search text. */
    q,
    isFiltered: q !== '' || activeFilters.length > 0,
    clearAll,
    barProps: {
      search: { query: q, onChangeQuery: setQuery, placeholder: searchPlaceholder },
      filterLabel: title,
      activeFilters,
      onOpenFilters: openFilterSheet,
    },
  };
}
