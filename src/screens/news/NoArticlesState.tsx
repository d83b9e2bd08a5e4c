import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';

export function NoArticlesState() {
  const { t } = useTranslation();
  return <EmptyState icon={Newspaper} title={t('news.empty')} message={t('news.emptyHint')} />;
}
