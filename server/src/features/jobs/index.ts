import type { ContentType } from '../content/contentType.js';
import { buildVisibilitySql } from '../content/visibility.js';
import type { Feature } from '../feature.js';
import { closeJobsOfUser, JOB_STATUS_SQL } from './queries.js';
import { jobRoutes } from './routes.js';

// The body holds every free-text field, since moderators judge a reported job by it.
const jobContentType: ContentType = {
  type: 'job',
  table: 'jobs',
  summarySql: `
    SELECT j.id, j.author_id AS "authorId", j.title, j.created_at AS "createdAt",
      concat_ws(E'\\n', j.employer || ' · ' || j.workplace, j.description, j.contact) AS body,
      ${JOB_STATUS_SQL} AS status, ${buildVisibilitySql('j')} AS "isVisible"
    FROM jobs j`,
};

export const jobsFeature: Feature = {
  routes: jobRoutes,
  contentTypes: [jobContentType],
  deleteAccountData: closeJobsOfUser,
};
