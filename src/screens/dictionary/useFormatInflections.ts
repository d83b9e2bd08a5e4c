import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';

/** Returns `formatInflections`, which names a chain of forms: "lịch sự, quá khứ". */
export function useFormatInflections() {
  const { t } = useTranslation();
  return (inflections: Schemas['Inflection'][]) =>
    inflections
      // The たら form is built on the past form, but is not a past tense.
      .filter((name, index) => name !== 'past' || inflections[index + 1] !== 'conditionalTara')
      .map((name) => t(`grammar.inflections.${name}`))
      .join(t('grammar.separator'));
}
