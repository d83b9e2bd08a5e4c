import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { FieldError, getInputClasses } from '../../components/form/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { useFormatters } from '../../hooks/useFormatters';
import { convertDongToYen, convertYenToDong } from '../../lib/exchange';
import { findFieldError, parseAmount } from '../../lib/fieldValidation';
import { OutdatedLabel } from './QuoteAge';
import { useFormatPrice } from './useFormatPrice';

const AMOUNT_RULE = { maximum: 100_000_000_000 };
/** A longer result would wrap inside the number on a narrow phone. */
const MAX_FIGURE_LENGTH = 13;
const DEFAULT_AMOUNTS = { yen: 10_000, dong: 1_000_000 };

/** A bank buys the user's yen at the buying price, and sells yen at the selling price. */
export function Converter({ rate }: { rate: Schemas['Rate'] }) {
  const { t } = useTranslation();
  const { formatNumber, formatYen, formatDong } = useFormatters();
  const formatPrice = useFormatPrice();
  const [source, setSource] = useState<keyof typeof DEFAULT_AMOUNTS>('yen');
  const [text, setText] = useState(formatNumber(DEFAULT_AMOUNTS.yen));

  const errorCode = findFieldError(text, AMOUNT_RULE);
  const amount = errorCode ? 0 : (parseAmount(text) ?? 0);
  const priceVnd = source === 'yen' ? rate.buyVnd : rate.sellVnd;
  const result =
    source === 'yen'
      ? formatDong(convertYenToDong(amount, priceVnd))
      : formatYen(convertDongToYen(amount, priceVnd));

  function swapCurrencies() {
    const nextSource = source === 'yen' ? 'dong' : 'yen';
    setSource(nextSource);
    setText(formatNumber(DEFAULT_AMOUNTS[nextSource]));
  }

  return (
    <Card className="mx-4 mt-1 gap-1.5">
      <Text variant="label" color="secondary">
        {t(`rates.converter.${source}.title`)}
      </Text>
      <View className="flex-row items-center gap-2">
        <View className={`flex-1 ${getInputClasses(!!errorCode)}`}>
          <TextInput
            aria-label={t(`rates.converter.${source}.field`)}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            placeholder="0"
            value={text}
            onChangeText={setText}
            onBlur={() => amount > 0 && setText(formatNumber(amount))}
          />
          <Text color="tertiary">{t(`rates.converter.${source}.unit`)}</Text>
        </View>
        <IconButton icon={ArrowUpDown} label={t('rates.converter.swap')} onPress={swapCurrencies} />
      </View>
      {errorCode ? (
        <FieldError
          message={t(`errorCodes.${errorCode}`, {
            defaultValue: t('errorCodes.invalid'),
            max: formatNumber(AMOUNT_RULE.maximum),
          })}
        />
      ) : (
        <Text
          variant={result.length > MAX_FIGURE_LENGTH ? 'sectionTitle' : 'figure'}
          aria-live="polite"
          selectable
        >
          {result}
        </Text>
      )}
      <Text variant="caption" color="tertiary">
        {t(`rates.converter.${source}.basis`, { price: formatPrice(priceVnd) })}
      </Text>
      <OutdatedLabel at={rate.at} />
    </Card>
  );
}
