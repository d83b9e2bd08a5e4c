import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { ja } from 'date-fns/locale/ja';
import { vi } from 'date-fns/locale/vi';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from './language';

export type Currency = 'JPY' | 'VND';

const CONVENTIONS = {
  vi: { locale: vi, datePattern: 'dd/MM/yyyy', yenSuffix: '\u00a0yên', justNow: 'Vừa xong' },
  ja: { locale: ja, datePattern: 'yyyy年M月d日', yenSuffix: '円', justNow: 'たった今' },
};
const MAX_RELATIVE_DAYS = 7;

/** Dates are ISO text: a timestamp shows in the phone's time zone, `YYYY-MM-DD` as that day. */
export function createFormatters(language: Language) {
  const { locale, datePattern, yenSuffix, justNow } = CONVENTIONS[language];
  // Constructing an Intl.NumberFormat is slow on Hermes.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatNumber(
    value: number,
    minimumFractionDigits = 0,
    maximumFractionDigits = minimumFractionDigits,
  ) {
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const numberFormat =
      numberFormats.get(key) ??
      new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits });
    numberFormats.set(key, numberFormat);
    return numberFormat.format(value);
  }

  function formatDate(isoDate: string, pattern = datePattern): string {
    return format(parseISO(isoDate), pattern, { locale });
  }

  function formatRelativeTime(timestamp: string, now = new Date()): string {
    const date = parseISO(timestamp);
    if (differenceInMinutes(now, date) < 1) return justNow;
    if (differenceInCalendarDays(now, date) > MAX_RELATIVE_DAYS) return formatDate(timestamp);
    return formatDistanceStrict(date, now, { locale, addSuffix: true, roundingMethod: 'floor' });
  }

  const formatYen = (amount: number) => `${formatNumber(amount)}${yenSuffix}`;
  const formatDong = (amount: number) => `${formatNumber(amount, 0, 2)}\u00a0₫`;

  return {
    formatNumber,
    formatYen,
    formatDong,
    formatMoney: (amount: number, currency: Currency) =>
      currency === 'JPY' ? formatYen(amount) : formatDong(amount),
    formatDate,
    formatTime: (timestamp: string) => formatDate(timestamp, 'HH:mm'),
    formatDateTime: (timestamp: string) => formatDate(timestamp, `${datePattern} HH:mm`),
    formatRelativeTime,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
