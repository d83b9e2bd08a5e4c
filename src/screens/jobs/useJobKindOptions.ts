import { useTranslation } from 'react-i18next';

const KINDS = ['japanese', 'baito'] as const;

export function useJobKindOptions() {
  const { t } = useTranslation();
  return KINDS.map((value) => ({ value, label: t(`jobs.kinds.${value}`) }));
}
