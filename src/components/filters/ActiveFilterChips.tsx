import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../Chip';

export interface ActiveFilter {
  label: string;
  onClear: () => void;
}

/** One chip per active filter; a tap clears it. The chips wrap, so that none is out of view. */
export function ActiveFilterChips({ filters }: { filters: ActiveFilter[] }) {
  const { t } = useTranslation();
  if (filters.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2 px-4">
      {filters.map(({ label, onClear }) => (
        <Chip
          key={label}
          label={label}
          trailingIcon={X}
          accessibilityLabel={t('common.clearField', { label })}
          onPress={onClear}
        />
      ))}
    </View>
  );
}
