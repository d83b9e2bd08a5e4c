import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export function StarIcon({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Icon source={Star} size={size} color={isFilled ? 'gold' : 'tertiary'} isFilled={isFilled} />
  );
}

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('places.starCount', { stars: count })}
      className="flex-row gap-0.5"
    >
      {STAR_VALUES.map((stars) => (
        <StarIcon key={stars} size={14} isFilled={stars <= count} />
      ))}
    </View>
  );
}
