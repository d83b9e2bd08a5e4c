import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCreateQuoteMutation } from '../../../api/rates';
import type { Schemas } from '../../../api/types';
import { FormBody } from '../../../components/form/FormBody';
import { SelectField } from '../../../components/form/SelectField';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';
import { useToast } from '../../../components/Toast';
import { useForm } from '../../../hooks/useForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLeaveForm } from '../../../hooks/useLeaveForm';
import { parsePrice } from '../../../lib/exchange';
import { useFormatQuote } from '../useFormatPrice';
import { useRates } from '../useRates';
import { useJumpConfirmation } from './useJumpConfirmation';

type RateCode = Schemas['RateCode'];

function findPriceError(text: string): string | undefined {
  const price = parsePrice(text);
  if (price === null) return 'required';
  return price > 0 ? undefined : 'invalid_price';
}

/** Always shows two decimal places, so that 25.520 cannot be taken for a fraction. */
function PriceField(props: TextFieldProps) {
  const { formatNumber } = useFormatters();
  const price = parsePrice(props.value);
  const hint = price ? `= ${formatNumber(price, 2, 4)} ₫` : undefined;
  return <TextField inputMode="decimal" suffix="₫" hint={hint} {...props} />;
}

export function QuoteForm({ initialCode }: { initialCode: RateCode }) {
  const { t } = useTranslation();
  const formatQuote = useFormatQuote();
  const showToast = useToast();
  const leaveForm = useLeaveForm();
  const sendWithConfirmation = useJumpConfirmation();
  const [createQuote] = useCreateQuoteMutation();
  const form = useForm<{ code: RateCode | null; buyVnd: string; sellVnd: string }>({
    draftKey: `quote:${initialCode}`,
    nullableFields: { code: z.string() },
    initialValues: { code: initialCode, buyVnd: '', sellVnd: '' },
    validate: ({ buyVnd, sellVnd }) => ({
      buyVnd: findPriceError(buyVnd),
      sellVnd: findPriceError(sellVnd),
    }),
    async onSubmit({ code, buyVnd, sellVnd }) {
      const prices = { buyVnd: Number(parsePrice(buyVnd)), sellVnd: Number(parsePrice(sellVnd)) };
      await sendWithConfirmation((isJumpConfirmed) =>
        createQuote({ code: code ?? initialCode, ...prices, isJumpConfirmed }).unwrap(),
      );
      showToast({ message: t('rates.editor.stored') });
      leaveForm();
    },
  });

  const rate = useRates().findRate(form.values.code);
  const codeOptions = Object.entries(t('rates.names', { returnObjects: true })).map(
    ([code, name]) => ({ value: code as RateCode, label: `${name} (${code})` }),
  );

  return (
    <FormBody form={form} submitLabel={t('rates.editor.submit')}>
      <SelectField
        {...form.getField('code')}
        label={t('rates.editor.code')}
        hint={rate && t('rates.editor.currentPrices', formatQuote(rate))}
        options={codeOptions}
      />
      <PriceField {...form.getField('buyVnd')} label={t('rates.editor.buyVnd')} />
      <PriceField {...form.getField('sellVnd')} label={t('rates.editor.sellVnd')} />
    </FormBody>
  );
}
