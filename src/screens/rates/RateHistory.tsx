import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { HistoryChart } from './HistoryChart';
import { useFormatPrice, useFormatQuote } from './useFormatPrice';

function CaptionRow({ texts }: { texts: string[] }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      {texts.map((text) => (
        <Text key={text} variant="caption" color="tertiary">
          {text}
        </Text>
      ))}
    </View>
  );
}

/** The chart of the buying price, with the selected day's quote. `history` must have an item. */
export function RateHistory({ history }: { history: Schemas['RateHistory'] }) {
  const { firstDate, lastDate, items } = history;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatPrice = useFormatPrice();
  const formatQuote = useFormatQuote();
  const [chosenDate, setChosenDate] = useState<string>();

  const dates = eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) }).map(
    (day) => format(day, 'yyyy-MM-dd'),
  );
  const selectedDate = dates.find((date) => date === chosenDate) ?? items.at(-1)?.date ?? lastDate;
  const quote = items.find(({ date }) => date === selectedDate);
  const quoteText = quote ? t('rates.prices', formatQuote(quote)) : t('rates.chart.noQuote');
  const points = items.map(({ date, buyVnd }) => ({ date, value: buyVnd }));
  const prices = points.map(({ value }) => value);

  return (
    <View className="gap-2 px-4">
      <View>
        <Text variant="caption" color="tertiary">
          {formatDate(selectedDate)}
        </Text>
        <Text weight="semibold" color={quote ? 'primary' : 'tertiary'}>
          {quoteText}
        </Text>
      </View>
      <HistoryChart
        series={{ firstDate, lastDate, items: points }}
        label={t('rates.chart.title')}
        valueText={`${formatDate(selectedDate)}, ${quoteText}`}
        selectedIndex={dates.indexOf(selectedDate)}
        onSelect={(dayIndex) => setChosenDate(dates[dayIndex])}
      />
      <CaptionRow texts={[formatDate(firstDate), formatDate(lastDate)]} />
      <View className="mt-1 gap-1 border-t border-border pt-3">
        <CaptionRow
          texts={[
            t('rates.chart.lowest', { price: formatPrice(Math.min(...prices)) }),
            t('rates.chart.highest', { price: formatPrice(Math.max(...prices)) }),
          ]}
        />
        <Text variant="caption" color="tertiary">
          {t('rates.chart.hint')}
        </Text>
      </View>
    </View>
  );
}
