import { z } from 'zod';
import { CellError } from './cellSchema.js';

export const dateOrderSchema = z.enum(['dmy', 'mdy']).meta({
  id: 'DateOrder',
  description: 'Needed only for a date such as 01/02/2027, which has two readings',
});
export type DateOrder = z.output<typeof dateOrderSchema>;

const YEAR_FIRST = /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;
const MIDNIGHT_SUFFIX = /[T ]0?0:00(:00(\.0+)?)?$/;
const TIMESTAMP = /^([^\sT]+)(?:[T\s]+(\d{1,2}):(\d\d)(?::(\d\d(?:\.\d+)?))?\s*([AP]M)?\s*(.*))?$/i;
const UTC_OFFSET = /^(?:UTC|GMT)?\s*([+-])(\d{1,2})(?::?(\d\d))?$/;
const ZONE_OFFSETS = new Map([
  ['Z', '+0'],
  ['UTC', '+0'],
  ['GMT', '+0'],
  ['ICT', '+7'],
  ['JST', '+9'],
]);
const isoDateSchema = z.iso.date().startsWith('2');
const isoTimestampSchema = z.iso.datetime({ offset: true });

const padNumber = (digits: string | number = 0) => String(digits).padStart(2, '0');

function listReadings(text: string, order: DateOrder | undefined): (string | undefined)[][] {
  const yearFirstParts = YEAR_FIRST.exec(text);
  if (yearFirstParts) return [yearFirstParts.slice(1)];
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  const readings = { dmy: [year, second, first], mdy: [year, first, second] };
  return order ? [readings[order]] : Object.values(readings);
}

/** Returns `YYYY-MM-DD`. Without `order`, it refuses 01/02/2027 and accepts 25/02/2027. */
export function parseDate(text: string, order?: DateOrder): string {
  const [date, otherDate] = new Set(
    listReadings(text.replace(MIDNIGHT_SUFFIX, ''), order)
      .map((parts) => parts.map((part) => padNumber(part)).join('-'))
      .filter((reading) => isoDateSchema.safeParse(reading).success),
  );
  if (date === undefined) throw new CellError('invalid_date');
  if (otherDate !== undefined) throw new CellError('ambiguous_date');
  return date;
}

function parseUtcOffset(zone: string): string {
  if (zone === '') throw new CellError('missing_time_zone');
  const [, sign, hours, minutes] = UTC_OFFSET.exec(ZONE_OFFSETS.get(zone) ?? zone) ?? [];
  if (!sign) throw new CellError('invalid_time');
  return `${sign}${padNumber(hours)}:${padNumber(minutes)}`;
}

function toHourOfDay(hour: number, meridiem: string | undefined): number {
  if (!meridiem) return hour;
  if (hour > 12) throw new CellError('invalid_time');
  return (hour % 12) + (meridiem === 'PM' ? 12 : 0);
}

/** Returns ISO 8601 in UTC. `text` needs a date, a time of day and a time zone. */
export function parseTimestamp(text: string, order?: DateOrder): string {
  const [, dateText, hour, minute, second = '00', meridiem, zone = ''] =
    TIMESTAMP.exec(text.toUpperCase()) ?? [];
  if (!dateText || !hour) throw new CellError('invalid_time');
  const offset = parseUtcOffset(zone);
  const time = `${padNumber(toHourOfDay(Number(hour), meridiem))}:${minute}:${second}`;
  const timestamp = isoTimestampSchema.safeParse(`${parseDate(dateText, order)}T${time}${offset}`);
  if (!timestamp.success) throw new CellError('invalid_time');
  return new Date(timestamp.data).toISOString();
}
