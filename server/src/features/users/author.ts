import { z } from 'zod';
import type { Config } from '../../config.js';
import { createPageSchema } from '../../http/pagination.js';
import { idSchema } from '../../http/validation.js';
import { buildMediaIdSql } from '../media/attachments.js';
import { buildThumbnailUrl } from '../media/urls.js';

export const DELETED_USER_NAME = 'Deleted user';

export const authorSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isModerator: z.boolean(),
    isDeleted: z.boolean().meta({
      description: `If true, displayName is "${DELETED_USER_NAME}" and there is no profile`,
    }),
  })
  .meta({ id: 'Author', description: 'A member as shown beside their content' });

export const authorPageSchema = createPageSchema('AuthorPage', authorSchema);

export type Author = z.output<typeof authorSchema>;
export type AuthorRow = Omit<Author, 'avatarUrl'> & { avatarId: string | null };

/** An SQL expression that gives an `AuthorRow`. `userIdColumn` must name its table: `t.author_id`. */
export function buildAuthorSql(userIdColumn: string): string {
  return `(
    SELECT json_build_object(
      'id', author.id,
      'displayName', author.display_name,
      'avatarId', CASE WHEN NOT author.hidden THEN ${buildMediaIdSql('author.id')} END,
      'isModerator', author.role = 'moderator',
      'isDeleted', author.deleted_at IS NOT NULL
    )
    FROM users author WHERE author.id = ${userIdColumn}
  )`;
}

export function toAuthor(config: Config, row: AuthorRow): Author {
  const { id, displayName, isModerator, isDeleted, avatarId } = row;
  return {
    id,
    displayName,
    isModerator,
    isDeleted,
    avatarUrl: buildThumbnailUrl(config, avatarId),
  };
}
