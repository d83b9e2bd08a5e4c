import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/validation.js';
import { createLineSchema, createTextSchema } from '../../text/textSchema.js';
import { coverFields, coverInputSchema } from '../media/cover.js';
import { parseVideoId } from './parseVideoId.js';

const levelSchema = z.enum(['N5', 'N4', 'N3', 'N2', 'N1', 'other']).meta({ id: 'VideoLevel' });

export const videoSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    level: levelSchema,
    videoId: z.string().meta({ description: "YouTube's id" }),
    description: z.string(),
    ...coverFields,
    publishedAt: timestampSchema,
    isSaved: z.boolean(),
  })
  .meta({ id: 'Video' });

export const videoPageSchema = createPageSchema('VideoPage', videoSchema);

export const videoQuerySchema = pageQuerySchema.extend({ level: levelSchema.optional() });

export const videoInputSchema = z
  .object({
    videoId: createLineSchema({ min: 1, max: 1000 }).refine(parseVideoId, {
      error: 'not_a_video_link',
    }),
    title: createLineSchema({ min: 5, max: 160 }),
    level: levelSchema,
    description: createTextSchema({ min: 0, max: 5000 }).default(''),
    coverUrl: coverInputSchema,
  })
  .meta({
    id: 'VideoInput',
    description: 'videoId also takes a YouTube link in any usual form',
  });

export type Video = z.output<typeof videoSchema>;
export type VideoQuery = z.output<typeof videoQuerySchema>;
export type VideoInput = z.output<typeof videoInputSchema>;
