import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

/** Dates are `YYYY-MM-DD`. `items` has at least one entry, oldest first. */
export interface DailySeries {
  firstDate: string;
  lastDate: string;
  items: { date: string; value: number }[];
}

export interface ChartPoint {
  dayIndex: number;
  x: number;
  y: number;
}

/** Positions a series in a box. Each segment is a run of consecutive days, so a gap has no line. */
export function calculateChartLayout(
  { firstDate, lastDate, items }: DailySeries,
  { width, height, padding }: { width: number; height: number; padding: number },
) {
  const getDayIndex = (date: string) =>
    differenceInCalendarDays(parseISO(date), parseISO(firstDate));
  const lastDayIndex = getDayIndex(lastDate);
  const dayWidth = (width - padding * 2) / lastDayIndex;
  const minValue = Math.min(...items.map(({ value }) => value));
  const maxValue = Math.max(...items.map(({ value }) => value));
  const getX = (dayIndex: number) => padding + dayIndex * dayWidth;

  const segments: ChartPoint[][] = [];
  for (const { date, value } of items) {
    const share = maxValue === minValue ? 0.5 : (maxValue - value) / (maxValue - minValue);
    const dayIndex = getDayIndex(date);
    const point = { dayIndex, x: getX(dayIndex), y: padding + share * (height - padding * 2) };
    const lastSegment = segments.at(-1);
    if (lastSegment?.at(-1)?.dayIndex === dayIndex - 1) lastSegment.push(point);
    else segments.push([point]);
  }

  const findDayIndex = (x: number) =>
    Math.min(lastDayIndex, Math.max(0, Math.round((x - padding) / dayWidth)));
  return { segments, minValue, maxValue, lastDayIndex, getX, findDayIndex };
}
