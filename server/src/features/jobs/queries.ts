import type { ViewerContext } from '../../context.js';
import { buildFiltersSql } from '../../database/parameters.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { requireFound } from '../../http/errors.js';
import { buildFilteredListSql, type FilteredList } from '../../http/filteredList/index.js';
import { mapPage, queryPage } from '../../http/pagination.js';
import { buildSearchVector } from '../../text/textSearch.js';
import { buildStatusSql, buildVisibilitySql } from '../content/visibility.js';
import { buildIsSavedSql } from '../saved/queries.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import { parseContact } from './contact.js';
import { buildJobFilter } from './jobFilter.js';
import { type Job, type JobInput, type JobQuery, type JobSummary } from './schemas.js';
import { addRegion, buildVacancySql, getPrefecture, type VacancyStatus } from './vacancy.js';

interface JobRow extends Omit<Job, 'region' | 'contactLink' | 'author'> {
  author: AuthorRow;
}

const vacancySql = buildVacancySql('j', 'JP');

export const JOB_STATUS_SQL = buildStatusSql('j', vacancySql.status);

const SUMMARY_COLUMNS_SQL = `j.id, j.kind, j.title, j.employer, j.prefecture,
  j.employment_type AS "employmentType", j.japanese_level AS "japaneseLevel",
  j.hourly_wage_jpy AS "hourlyWageJpy", j.monthly_salary_jpy AS "monthlySalaryJpy",
  j.author_id AS "postedBy", j.expires_at AS "expiresAt", j.created_at AS "createdAt",
  ${JOB_STATUS_SQL} AS status`;

/** In the order of `toJobValues`. */
const INPUT_COLUMNS_SQL = `kind, title, employer, prefecture, workplace, description,
  employment_type, japanese_level, hourly_wage_jpy, monthly_salary_jpy, contact, expires_at,
  search_vector`;

export function buildJobSearchVector(
  job: Pick<JobInput, 'title' | 'employer' | 'prefecture' | 'workplace' | 'description'>,
): string {
  const { nameVi, nameJa } = getPrefecture(job.prefecture);
  return buildSearchVector(job.title, job.employer, nameVi, nameJa, job.workplace, job.description);
}

function toJobValues(job: JobInput) {
  return [
    job.kind,
    job.title,
    job.employer,
    job.prefecture,
    job.workplace,
    job.description,
    job.employmentType,
    job.japaneseLevel,
    job.hourlyWageJpy,
    job.monthlySalaryJpy,
    job.contact,
    job.expiresAt,
    buildJobSearchVector(job),
  ];
}

export async function listJobs({ database, clock, viewer }: ViewerContext, query: JobQuery) {
  const values: unknown[] = [viewer?.id, clock.now()];
  const filtersSql = `${vacancySql.buildStatusFilter(query.status)} AND ${buildFiltersSql(values, {
    'j.kind =': query.kind,
    'j.prefecture =': query.prefecture,
    'j.employment_type =': query.employmentType,
  })}`;
  const list: FilteredList = {
    table: 'jobs',
    alias: 'j',
    columnsSql: SUMMARY_COLUMNS_SQL,
    keysSql: 'j.id, j.created_at AS "createdAt"',
    scopeSql: `${buildVisibilitySql('j')} AND ${filtersSql}`,
    filter: buildJobFilter(values, query),
  };
  const page = await queryPage<Omit<JobSummary, 'region'>>(
    database,
    {
      sql: (order) => buildFilteredListSql(list, order),
      values,
      orderBy: ['createdAt', 'id'],
      direction: 'DESC',
    },
    query,
  );
  return mapPage(page, addRegion);
}

export async function getJob(context: ViewerContext, id: string): Promise<Job> {
  const row = await queryOptionalRow<JobRow>(
    context.database,
    `SELECT ${SUMMARY_COLUMNS_SQL}, j.description, j.workplace, j.contact,
       j.edited_at AS "editedAt", ${buildAuthorSql('j.author_id')} AS author,
       ${buildIsSavedSql('j.id')} AS "isSaved"
     FROM jobs j WHERE ${buildVisibilitySql('j')} AND j.id = $3`,
    [context.viewer?.id, context.clock.now(), id],
  );
  const job = requireFound(row, 'job');
  return {
    ...addRegion(job),
    author: toAuthor(context.config, job.author),
    contactLink: job.contact === null ? null : parseContact(job.contact),
  };
}

export async function insertJob(database: Queryable, job: JobInput & Pick<Job, 'id' | 'postedBy'>) {
  await runStatement(
    database,
    `INSERT INTO jobs (id, author_id, ${INPUT_COLUMNS_SQL})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)`,
    [job.id, job.postedBy, ...toJobValues(job)],
  );
}

export async function updateJob(database: Queryable, id: string, job: JobInput): Promise<void> {
  await runStatement(
    database,
    `UPDATE jobs SET edited_at = now(),
       (${INPUT_COLUMNS_SQL}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     WHERE id = $1`,
    [id, ...toJobValues(job)],
  );
}

export async function updateJobStatus(database: Queryable, id: string, status: VacancyStatus) {
  await runStatement(database, 'UPDATE jobs SET closed = $2 WHERE id = $1', [
    id,
    status === 'closed',
  ]);
}

/** Authors also write phone numbers into the description. */
export async function closeJobsOfUser(database: Queryable, userId: string): Promise<void> {
  await runStatement(
    database,
    `UPDATE jobs SET closed = true, contact = NULL, description = '', search_vector = ''
     WHERE author_id = $1`,
    [userId],
  );
}
