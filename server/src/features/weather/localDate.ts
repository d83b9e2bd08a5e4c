import { addMilliseconds, DAY_MS } from '../../clock.js';

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** The `YYYY-MM-DD` that calendars in `timeZone` show at `time`. */
export function getLocalDate(time: Date, timeZone: string): string {
  const dateFormat = dateFormats.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  dateFormats.set(timeZone, dateFormat);
  return dateFormat.format(time);
}

/** `date` and the result are `YYYY-MM-DD`. */
export function addDays(date: string, dayCount: number): string {
  return addMilliseconds(new Date(date), dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}
