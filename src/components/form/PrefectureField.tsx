import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListPrefecturesQuery } from '../../api/cities';
import type { Schemas } from '../../api/types';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { FieldProps } from '../../hooks/useForm';
import { getLocalName } from '../../lib/getLocalName';
import type { Language } from '../../lib/language';
import { useLanguage } from '../../store/hooks';
import { MenuRow } from '../MenuRow';
import { SearchField } from '../SearchField';
import { useSheet } from '../sheets/SheetContext';
import { NoMatchState } from '../states/NoMatchState';
import { QueryView } from '../states/QueryView';
import { RowsSkeleton } from '../states/Skeleton';
import { PickerField, type PickerLabelProps } from './PickerField';

type Prefecture = Schemas['Region'];

/** Japanese lists run from north to south, as the server's does; romanised names sort by letter. */
function filterPrefectures(prefectures: Prefecture[], text: string, language: Language) {
  const term = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();
  const matches = prefectures.filter(
    ({ nameVi, nameJa }) => nameVi.toLowerCase().includes(term) || nameJa.includes(term),
  );
  if (language === 'ja') return matches;
  return matches.sort((left, right) => (left.nameVi < right.nameVi ? -1 : 1));
}

interface PrefecturePickerProps {
  selectedId: string | undefined;
  onSelect: (prefecture: Prefecture) => void;
}

function PrefecturePicker({ selectedId, onSelect }: PrefecturePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const query = useCachedQuery(['prefectures'], useListPrefecturesQuery());

  function renderMatches({ items }: Schemas['RegionList']) {
    const matches = filterPrefectures(items, text, language);
    if (matches.length === 0) return <NoMatchState onClear={() => setText('')} />;
    return matches.map((prefecture) => (
      <MenuRow
        key={prefecture.id}
        title={getLocalName(prefecture, language)}
        value={getLocalName(prefecture, language === 'ja' ? 'vi' : 'ja')}
        trailingIcon={prefecture.id === selectedId ? Check : null}
        onPress={() => onSelect(prefecture)}
      />
    ));
  }

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField value={text} onChangeText={setText} placeholder={t('common.search')} />
      </View>
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {renderMatches}
      </QueryView>
    </>
  );
}

type PrefectureFieldProps = FieldProps<Prefecture | null> & PickerLabelProps;

/** Holds the whole prefecture, so that a draft can show its name offline. */
export function PrefectureField({ value, onChange, ...frame }: PrefectureFieldProps) {
  const language = useLanguage();
  const openSheet = useSheet();

  async function choosePrefecture() {
    const prefecture = await openSheet<Prefecture>({
      title: frame.label,
      isTall: true,
      render: (close) => <PrefecturePicker selectedId={value?.id} onSelect={close} />,
    });
    if (prefecture) onChange(prefecture);
  }

  return (
    <PickerField
      valueText={value ? getLocalName(value, language) : undefined}
      onPress={choosePrefecture}
      onClear={() => onChange(null)}
      {...frame}
    />
  );
}
