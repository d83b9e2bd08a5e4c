import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The empty state of a list with a search or a filter set. */
export function NoMatchState({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.noMatch')}
      message={t('common.noMatchHint')}
      action={{ label: t('common.clearFilters'), onPress: onClear }}
    />
  );
}
