import { useTranslation } from 'react-i18next';

const LEVELS = ['N5', 'N4', 'N3', 'N2', 'N1', 'other'] as const;

export function useLevelOptions() {
  const { t } = useTranslation();
  return LEVELS.map((value) => ({
    value,
    label: value === 'other' ? t('videos.otherLevel') : value,
  }));
}
