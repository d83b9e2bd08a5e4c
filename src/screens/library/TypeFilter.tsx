import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { ChipGroup } from '../../components/ChipGroup';

interface TypeFilterProps<Type> {
  types: readonly Type[];
  value: Type | undefined;
  onChange: (type: Type | undefined) => void;
}

export function TypeFilter<Type extends Schemas['TargetType']>({
  types,
  ...choice
}: TypeFilterProps<Type>) {
  const { t } = useTranslation();
  const getLabel = (type: Schemas['TargetType']) => t(`library.types.${type}`);
  const options = types.map((value) => ({ value, label: getLabel(value) }));
  return (
    <ChipGroup options={[{ value: undefined, label: t('common.all') }, ...options]} {...choice} />
  );
}
