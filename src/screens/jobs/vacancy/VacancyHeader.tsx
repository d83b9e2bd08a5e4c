import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { HiddenNotice } from '../../../components/content/HiddenNotice';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Vacancy } from '../../../lib/vacancy';
import { LookupText } from '../../dictionary/LookupText';
import { DongEstimate } from '../../rates/DongEstimate';
import { usePayList, type Wages } from './usePayList';
import { VacancyTag } from './VacancyTag';

/** Keeps the largest allowed wage on one line at a screen width of 320 pt. */
const MAX_AMOUNT_FONT_SCALE = 1.1;

interface VacancyHeaderProps {
  title: string;
  wages: Wages;
  vacancy: Vacancy;
  tags: ReactNode;
}

/** The top of a job's or an order's page: status, title and pay. */
export function VacancyHeader({ title, wages, vacancy, tags }: VacancyHeaderProps) {
  const { formatYen } = useFormatters();
  const payList = usePayList(wages);
  return (
    <View className="gap-2.5 px-4 pb-2">
      {vacancy.status === 'hidden' && <HiddenNotice />}
      <View className="flex-row flex-wrap gap-1.5">
        {tags}
        {vacancy.status !== 'hidden' && <VacancyTag vacancy={vacancy} />}
      </View>
      <LookupText role="heading" variant="screenTitle">
        {title}
      </LookupText>
      <Card className="gap-2">
        {payList.map(({ yenAmount, period }, index) => (
          <View key={period}>
            <View className="flex-row flex-wrap items-baseline">
              <Text
                variant={index === 0 ? 'figure' : 'sectionTitle'}
                maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
              >
                {formatYen(yenAmount)}
              </Text>
              <Text color="tertiary">{period}</Text>
            </View>
            <DongEstimate yenAmount={yenAmount} />
          </View>
        ))}
      </Card>
    </View>
  );
}
