import { useTranslation } from 'react-i18next';

const TOPICS = ['work', 'life', 'study', 'other'] as const;

export function useTopicOptions() {
  const { t } = useTranslation();
  return TOPICS.map((value) => ({ value, label: t(`forum.topics.${value}`) }));
}
