import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame, type FieldLabelProps } from '../../components/form/FieldFrame';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { FieldProps } from '../../hooks/useForm';
import { STAR_VALUES, StarIcon } from './Stars';

const VERDICTS = ['terrible', 'poor', 'average', 'good', 'excellent'] as const;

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
