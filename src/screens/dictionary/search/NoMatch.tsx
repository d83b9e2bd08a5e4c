import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/states/EmptyState';

export function NoMatch() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t('common.noMatch')} message={t('dictionary.noMatchHint')} />
  );
}
