import type { Config } from '../../config.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, queryRow, runStatement } from '../../database/query.js';
import { requireFound } from '../../http/errors.js';
import type { Viewer } from '../../http/sessions.js';
import { findCity } from '../cities/cityList.js';
import { attachMedia, buildMediaIdSql } from '../media/attachments.js';
import { buildThumbnailUrl } from '../media/urls.js';
import type { Profile, User, UserUpdate } from './schemas.js';

interface UserRow extends Omit<User, 'avatarUrl' | 'city'> {
  avatarId: string | null;
  cityId: string | null;
  hidden: boolean;
}

async function getUserRow(database: Queryable, id: string): Promise<UserRow> {
  const row = await queryOptionalRow<UserRow>(
    database,
    `SELECT id, email, display_name AS "displayName", needs_display_name AS "needsDisplayName",
       bio, city_id AS "cityId", country, role, discoverable, banned, hidden,
       created_at AS "createdAt", ${buildMediaIdSql('users.id')} AS "avatarId"
     FROM users WHERE id = $1 AND deleted_at IS NULL`,
    [id],
  );
  return requireFound(row, 'member');
}

export async function getUser(database: Queryable, config: Config, id: string): Promise<User> {
  const { avatarId, cityId, hidden, ...user } = await getUserRow(database, id);
  return { ...user, avatarUrl: buildThumbnailUrl(config, avatarId), city: findCity(cityId) };
}

export async function getProfile(
  database: Queryable,
  config: Config,
  id: string,
  viewer: Viewer | null,
): Promise<Profile> {
  const row = await getUserRow(database, id);
  const { isBlocked } = await queryRow<{ isBlocked: boolean }>(
    database,
    'SELECT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2) AS "isBlocked"',
    [viewer?.id, id],
  );
  const isModerator = viewer?.role === 'moderator' && !viewer.banned;
  const isConcealed = isBlocked || (row.hidden && !isModerator && viewer?.id !== id);
  return {
    id,
    displayName: row.displayName,
    avatarUrl: isConcealed ? null : buildThumbnailUrl(config, row.avatarId),
    bio: isConcealed ? '' : row.bio,
    city: findCity(row.cityId),
    country: row.country,
    role: row.role,
    createdAt: row.createdAt,
    isBlocked,
    isHidden: row.hidden && (isModerator || viewer?.id === id),
    banned: isModerator ? row.banned : null,
  };
}

export async function updateUser(transaction: Queryable, id: string, update: UserUpdate) {
  const { displayName, bio, avatarUrl, cityId, discoverable } = update;
  const country = findCity(cityId)?.country ?? update.country;
  await runStatement(
    transaction,
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       needs_display_name = needs_display_name AND $2 IS NULL,
       bio = coalesce($3, bio),
       city_id = CASE WHEN $4 THEN $5 ELSE city_id END,
       country = CASE WHEN $6 THEN $7 ELSE country END,
       discoverable = coalesce($8, discoverable),
       approx_lat = CASE WHEN coalesce($8, discoverable) THEN approx_lat END,
       approx_lng = CASE WHEN coalesce($8, discoverable) THEN approx_lng END
     WHERE id = $1 AND deleted_at IS NULL`,
    [
      id,
      displayName,
      bio,
      cityId !== undefined,
      cityId,
      country !== undefined,
      country,
      discoverable,
    ],
  );
  if (avatarUrl !== undefined) {
    await attachMedia(transaction, {
      targetId: id,
      ownerId: id,
      purpose: 'avatar',
      urls: avatarUrl ? [avatarUrl] : [],
      field: 'avatarUrl',
    });
  }
}

export async function findUserIdByEmail(database: Queryable, email: string) {
  const sql = 'SELECT id FROM users WHERE email = $1';
  return (await queryOptionalRow<{ id: string }>(database, sql, [email]))?.id;
}

/** Returns false when no account has this email. */
export async function updateRole(database: Queryable, email: string, role: User['role']) {
  const { rowCount } = await runStatement(database, 'UPDATE users SET role = $2 WHERE email = $1', [
    email,
    role,
  ]);
  return rowCount === 1;
}
