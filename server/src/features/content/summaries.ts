import type { Context } from '../../context.js';
import { buildMediaIdsSql } from '../media/attachments.js';
import type { MediaVariant } from '../media/schemas.js';
import { buildMediaUrl, buildSignedMediaUrl } from '../media/urls.js';
import type { ContentType } from './contentType.js';
import type { ContentSummary, ParentType, TargetType } from './schemas.js';

const EXCERPT_LENGTH = 160;
/** Gives both parameters a type even when no `summarySql` uses them. */
const PARAMETERS_SQL = '(SELECT $1::uuid, $2::timestamptz) parameters';

export interface SummaryRow extends Omit<ContentSummary, 'excerpt' | 'imageUrl' | 'parent'> {
  authorId: string | null;
  body: string;
  parentType: ParentType | null;
  parentId: string | null;
  isVisible: boolean;
  mediaIds: string[];
  hasPrivateImages: boolean;
}

export function listContentTypes({ features }: Pick<Context, 'features'>): ContentType[] {
  return features.flatMap((feature) => feature.contentTypes ?? []);
}

export function getContentType(context: Pick<Context, 'features'>, type: TargetType): ContentType {
  const contentType = listContentTypes(context).find((candidate) => candidate.type === type);
  if (!contentType) throw new Error(`No feature has the content type ${type}`);
  return contentType;
}

/**
 * A SELECT of `SummaryRow`s from each of `contentTypes`, filtered by the SQL condition that
 * `buildCondition` returns for the alias `content`. The statement's `$1` and `$2` must be the
 * viewer's id and the current time.
 */
export function buildSummariesSql(
  contentTypes: ContentType[],
  buildCondition: (type: TargetType) => string,
): string {
  const selects = contentTypes.map(
    ({ type, summarySql, parentType, hasPrivateImages = false }) => `
      SELECT '${type}' AS "targetType", id AS "targetId", "authorId"::uuid, status::text,
        title COLLATE "default" AS title, body COLLATE "default" AS body, "createdAt", "isVisible",
        ${parentType ? `'${parentType}'` : 'NULL'} AS "parentType",
        ${parentType ? '"parentId"::text COLLATE "default"' : 'NULL'} AS "parentId",
        ${buildMediaIdsSql('content.id')} AS "mediaIds", ${hasPrivateImages} AS "hasPrivateImages"
      FROM ${PARAMETERS_SQL}, (${summarySql}) content WHERE ${buildCondition(type)}`,
  );
  return selects.join(' UNION ALL ');
}

/** For `JOIN`: the summary, as `summary`, of the row that `alias`'s target columns refer to. */
export function buildTargetSummarySql(context: Pick<Context, 'features'>, alias: string): string {
  const summariesSql = buildSummariesSql(
    listContentTypes(context),
    (type) => `${alias}.target_type = '${type}' AND content.id = ${alias}.target_id`,
  );
  return `LATERAL (${summariesSql}) summary`;
}

export function buildImageUrls(context: Context, row: SummaryRow, variant: MediaVariant): string[] {
  return row.mediaIds.map((id) =>
    row.hasPrivateImages
      ? buildSignedMediaUrl(context, id, variant)
      : buildMediaUrl(context.config, id, variant),
  );
}

function buildExcerpt(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, EXCERPT_LENGTH).join('');
  return characters.length > EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export function toContentSummary(context: Context, row: SummaryRow): ContentSummary {
  return {
    targetType: row.targetType,
    targetId: row.targetId,
    title: row.title,
    excerpt: buildExcerpt(row.body),
    imageUrl: buildImageUrls(context, row, 'thumbnail')[0] ?? null,
    status: row.status,
    // A row nested with `to_json` has PostgreSQL's time format.
    createdAt: new Date(row.createdAt).toISOString(),
    parent: row.parentType && row.parentId ? { type: row.parentType, id: row.parentId } : null,
  };
}
