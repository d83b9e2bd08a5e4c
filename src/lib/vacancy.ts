import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

/** Jobs end in Tokyo and orders in Vietnam. Neither has daylight saving time. */
const UTC_OFFSET_HOURS = { job: 9, order: 7 };

type VacancyType = keyof typeof UTC_OFFSET_HOURS;
type Status = 'open' | 'closed' | 'hidden';

/** The state of a job or an order on the current day. */
export interface Vacancy {
  status: Status;
  lastDay: string;
  /** 0 on the last day, and negative after it. */
  daysLeft: number;
}

/** The current date in the time zone of `type`, as YYYY-MM-DD. */
export function getToday(type: VacancyType, now = new Date()): string {
  return addHours(now, UTC_OFFSET_HOURS[type]).toISOString().slice(0, 10);
}

/** A stored response can outlive the last day, so an open status is checked against the date. */
export function getVacancy(
  item: { status: Status } & ({ expiresAt: string } | { deadline: string }),
  now = new Date(),
): Vacancy {
  const isJob = 'expiresAt' in item;
  const lastDay = isJob ? item.expiresAt : item.deadline;
  const today = getToday(isJob ? 'job' : 'order', now);
  const daysLeft = differenceInCalendarDays(parseISO(lastDay), parseISO(today));
  const status = item.status === 'open' && daysLeft < 0 ? 'closed' : item.status;
  return { status, lastDay, daysLeft };
}

/** The error code of a past last day. An edit may keep `storedLastDay`, even if it has passed. */
export function findLastDayError(
  type: VacancyType,
  lastDay: string | null,
  storedLastDay: string | undefined,
) {
  const isPast = lastDay !== null && lastDay < getToday(type);
  return isPast && lastDay !== storedLastDay ? 'date_passed' : undefined;
}
