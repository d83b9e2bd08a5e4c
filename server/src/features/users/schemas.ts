import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/validation.js';
import { createLineSchema, createTextSchema } from '../../text/textSchema.js';
import { cityIdSchema } from '../cities/cityList.js';
import { citySchema, countrySchema } from '../cities/schemas.js';
import { mediaUrlSchema } from '../media/schemas.js';
import { DELETED_USER_NAME } from './author.js';

export const roleSchema = z.enum(['member', 'moderator']).meta({ id: 'Role' });

const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

const displayNameSchema = createLineSchema({ min: 2, max: 40 }).refine(
  (name) => VISIBLE_CHARACTER.test(name) && name !== DELETED_USER_NAME,
);

const profileFields = {
  id: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  bio: z.string(),
  city: citySchema.nullable(),
  country: countrySchema.nullable(),
  role: roleSchema,
  createdAt: timestampSchema,
};

export const userSchema = z
  .object({
    ...profileFields,
    email: z.string(),
    needsDisplayName: z
      .boolean()
      .meta({ description: 'True until a new member replaces the generated display name' }),
    discoverable: z.boolean(),
    banned: z.boolean(),
  })
  .meta({ id: 'User', description: "The viewer's own account" });

export const profileSchema = z
  .object({
    ...profileFields,
    isBlocked: z.boolean().meta({ description: 'Whether the viewer has blocked this member' }),
    isHidden: z.boolean().meta({ description: 'Told only to the member and to moderators' }),
    banned: z.boolean().nullable().meta({ description: 'Null unless the viewer is a moderator' }),
  })
  .meta({ id: 'Profile' });

export const userUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    bio: createTextSchema({ min: 0, max: 300 }),
    avatarUrl: mediaUrlSchema.nullable(),
    cityId: cityIdSchema.nullable(),
    country: countrySchema.nullable(),
    discoverable: z.boolean(),
  })
  .partial()
  .meta({
    id: 'UserUpdate',
    description: 'An omitted field keeps its value, and null clears it. A city sets the country.',
  });

export const userIdParamsSchema = z.object({ userId: idSchema });

export type User = z.output<typeof userSchema>;
export type Profile = z.output<typeof profileSchema>;
export type UserUpdate = z.output<typeof userUpdateSchema>;
