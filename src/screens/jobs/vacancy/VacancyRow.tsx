import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Vacancy } from '../../../lib/vacancy';
import { usePayList, type Wages } from './usePayList';
import { VacancyTag } from './VacancyTag';

interface VacancyRowProps {
  title: string;
  subtitle: string;
  wages: Wages;
  vacancy: Vacancy;
  tags: ReactNode;
  caption: string;
  onPress: () => void;
}

/** The list row of a job or an order. */
export function VacancyRow({
  title,
  subtitle,
  wages,
  vacancy,
  tags,
  caption,
  onPress,
}: VacancyRowProps) {
  const { formatYen } = useFormatters();
  const payList = usePayList(wages);
  const color = vacancy.status === 'open' ? 'primary' : 'tertiary';
  return (
    <Touchable onPress={() => onPress()} className="gap-1 px-4 py-3.5">
      <Text variant="rowTitle" color={color} numberOfLines={3}>
        {title}
      </Text>
      <Text variant="label" weight="regular" color="secondary" numberOfLines={1}>
        {subtitle}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        {payList.map(({ yenAmount, period }) => (
          <Text key={period} variant="sectionTitle" color={color}>
            {formatYen(yenAmount)}
            <Text variant="caption" color="tertiary">
              {period}
            </Text>
          </Text>
        ))}
        <Text variant="caption" color="tertiary" className="ml-auto">
          {caption}
        </Text>
      </View>
      <View className="mt-0.5 flex-row flex-wrap gap-1.5">
        {tags}
        <VacancyTag vacancy={vacancy} />
      </View>
    </Touchable>
  );
}
