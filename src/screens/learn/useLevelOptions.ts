import { useTranslation } from 'react-i18next';
import { JLPT_LEVELS } from '../../api/dictionary';

const LEVELS = [...JLPT_LEVELS, 'other'] as const;

export type Level = (typeof LEVELS)[number];

export function useLevelOptions() {
  const { t } = useTranslation();
  return LEVELS.map((value) => ({
    value,
    label: value === 'other' ? t('words.otherLevel') : value,
  }));
}
