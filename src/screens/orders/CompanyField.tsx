import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListPlacesInfiniteQuery } from '../../api/places';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { DebouncedSearchField } from '../../components/DebouncedSearchField';
import type { FieldLabelProps } from '../../components/form/FieldFrame';
import { PickerField } from '../../components/form/PickerField';
import { useSheet } from '../../components/sheets/SheetContext';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { RowsSkeleton } from '../../components/states/Skeleton';
import type { FieldProps } from '../../hooks/useForm';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { CompanyRow } from './CompanyRow';

type Company = Pick<Schemas['OrderCompany'], 'id' | 'name'>;

function CompanyPicker({ onSelect }: { onSelect: (company: Company) => void }) {
  const { t } = useTranslation();
  const [q, setQuery] = useState('');
  const query = usePagedQuery(null, useListPlacesInfiniteQuery({ category: 'labour_export', q }));

  function renderCompanies(places: Schemas['PlaceSummary'][]) {
    if (places.length === 0) {
      return (
        <EmptyState
          icon={SearchX}
          title={t('common.noMatch')}
          message={t('orders.noCompanyHint')}
        />
      );
    }
    return places.map((place) => (
      <CompanyRow
        key={place.id}
        company={place}
        caption={place.address}
        onPress={() => onSelect({ id: place.id, name: place.name })}
      />
    ));
  }

  return (
    <>
      <View className="px-4 pb-2">
        <DebouncedSearchField
          query={q}
          onChangeQuery={setQuery}
          placeholder={t('orders.searchCompany')}
        />
      </View>
      <QueryView query={query} skeleton={<RowsSkeleton thumbnailSize={48} />}>
        {renderCompanies}
      </QueryView>
      {query.nextPage && (
        <Button
          variant="plain"
          isCompact
          label={t('orders.showMore')}
          onPress={query.nextPage.load}
        />
      )}
    </>
  );
}

/** Chooses a place of the labour export category. Holds its name too, for a draft. */
export function CompanyField({
  value,
  onChange,
  ...frame
}: FieldProps<Company | null> & FieldLabelProps) {
  const openSheet = useSheet();

  async function chooseCompany() {
    const company = await openSheet<Company>({
      title: frame.label,
      isTall: true,
      render: (close) => <CompanyPicker onSelect={close} />,
    });
    if (company) onChange(company);
  }

  return (
    <PickerField
      valueText={value?.name}
      onPress={chooseCompany}
      onClear={() => onChange(null)}
      {...frame}
    />
  );
}
