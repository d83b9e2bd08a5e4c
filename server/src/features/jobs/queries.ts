import type { ViewerContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow } from '../../database/query.js';
import { requireFound } from '../../http/errors.js';
import { mapPage, queryPage } from '../../http/pagination.js';
import { buildSearchQuery, buildSearchVector } from '../../text/textSearch.js';
import { buildStatusSql, buildVisibilitySql } from '../content/visibility.js';
import { buildIsSavedSql } from '../saved/queries.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import { parseContact } from './contact.js';
import type { Job, JobInput, JobQuery, JobSummary } from './schemas.js';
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

/** With the kind filter as `$4`, this is the expression of that kind's search index. */
const SEARCH_VECTOR_SQL = 'CASE WHEN $4::text IS NULL OR j.kind = $4 THEN j.search_vector END';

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
  const page = await queryPage<Omit<JobSummary, 'region'>>(
    database,
    {
      sql: `SELECT ${SUMMARY_COLUMNS_SQL} FROM jobs j
            WHERE ${buildVisibilitySql('j')} AND ${vacancySql.buildStatusFilter('$3')}
              AND ($4::text IS NULL OR j.kind = $4)
              AND ($5::text IS NULL OR j.prefecture = $5)
              AND ($6::text IS NULL OR j.employment_type = $6)
              AND ($7::integer IS NULL OR j.hourly_wage_jpy >= $7)
              AND ($8::tsquery IS NULL OR ${SEARCH_VECTOR_SQL} @@ $8)`,
      values: [
        viewer?.id,
        clock.now(),
        query.status,
        query.kind,
        query.prefecture,
        query.employmentType,
        query.minHourlyWageJpy,
        buildSearchQuery(query.q),
      ],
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
  await database.query(
    `INSERT INTO jobs (id, author_id, ${INPUT_COLUMNS_SQL})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)`,
    [job.id, job.postedBy, ...toJobValues(job)],
  );
}

export async function updateJob(database: Queryable, id: string, job: JobInput): Promise<void> {
  await database.query(
    `UPDATE jobs SET edited_at = now(),
       (${INPUT_COLUMNS_SQL}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
     WHERE id = $1`,
    [id, ...toJobValues(job)],
  );
}

export async function updateJobStatus(database: Queryable, id: string, status: VacancyStatus) {
  await database.query('UPDATE jobs SET closed = $2 WHERE id = $1', [id, status === 'closed']);
}

/** Authors also write phone numbers into the description. */
export async function closeJobsOfUser(database: Queryable, userId: string): Promise<void> {
  await database.query(
    `UPDATE jobs SET closed = true, contact = NULL, description = '', search_vector = ''
     WHERE author_id = $1`,
    [userId],
  );
}
