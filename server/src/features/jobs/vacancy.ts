// The rules that jobs and labour export orders share.
import { z } from 'zod';
import { prefectures, TIME_ZONES } from '../cities/cityList.js';
import type { Country, Region } from '../cities/schemas.js';

export const vacancyStatusSchema = z.enum(['open', 'closed']).meta({ id: 'VacancyStatus' });

export const vacancyStatusInputSchema = z
  .object({ status: vacancyStatusSchema })
  .meta({ id: 'VacancyStatusInput', description: 'open has no effect after the last day' });

export type VacancyStatus = z.output<typeof vacancyStatusSchema>;

export const lastDaySchema = z.iso
  .date()
  .refine((date) => date >= '2000-01-01' && date < '2100-01-01')
  .meta({ description: 'The last open day, in the years 2000 to 2099' });

export const monthlySalarySchema = z.int().min(10_000).max(10_000_000);

export const minimumYenQuerySchema = z.coerce.number().int().min(0).max(10_000_000).optional();

/**
 * SQL for a table with an `open_through` column, whose days end in `country`'s time zone. The
 * statement's `$2` must be the current time.
 */
export function buildVacancySql(alias: string, country: Country) {
  const today = `($2::timestamptz AT TIME ZONE '${TIME_ZONES[country]}')::date`;
  const isOpen = `${alias}.open_through >= ${today}`;
  return {
    today,
    isOpen,
    status: `CASE WHEN ${isOpen} THEN 'open' ELSE 'closed' END`,
    /** The condition for a list's `status` filter. */
    buildStatusFilter(status: VacancyStatus | undefined) {
      return status ? `${alias}.open_through ${status === 'open' ? '>=' : '<'} ${today}` : 'true';
    },
  };
}

const prefecturesById = new Map(prefectures.map((prefecture) => [prefecture.id, prefecture]));

export function getPrefecture(id: string): Region {
  const prefecture = prefecturesById.get(id);
  if (!prefecture) throw new Error(`Unknown prefecture id ${id}`);
  return prefecture;
}

/** Adds the names of the row's prefecture. */
export function addRegion<Row extends { prefecture: string }>(row: Row) {
  return { ...row, region: getPrefecture(row.prefecture) };
}
