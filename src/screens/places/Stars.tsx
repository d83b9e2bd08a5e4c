import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame, type FieldLabelProps } from '../../components/form/FieldFrame';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { FieldProps } from '../../hooks/useForm';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;
const VERDICTS = ['terrible', 'poor', 'average', 'good', 'excellent'] as const;

function StarIcon({ isFilled, size }: { isFilled: boolean; size: number }) {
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

/** The value is 0 until the user chooses. */
export function StarsField({ value, onChange, ...frame }: FieldProps<number> & FieldLabelProps) {
  const { t } = useTranslation();
  const verdict = VERDICTS[value - 1];
  return (
    <FieldFrame
      {...frame}
      accessory={verdict && <Text variant="label">{t(`places.review.verdicts.${verdict}`)}</Text>}
    >
      <View role="radiogroup" className="flex-row justify-center gap-1">
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            feedback="shrink"
            aria-label={t('places.starCount', { stars })}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
            className="h-[52px] w-[52px] items-center justify-center"
          >
            <StarIcon size={36} isFilled={stars <= value} />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}
