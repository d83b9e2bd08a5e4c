import { z } from 'zod';
import { idSchema } from '../../http/validation.js';

const mediaPurposeSchema = z
  .enum(['avatar', 'post', 'chat'])
  .meta({ id: 'MediaPurpose', description: 'Chat images are private; the others are public' });

export const mediaSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    thumbnailUrl: z.string(),
    width: z.int(),
    height: z.int(),
  })
  .meta({ id: 'Media' });

export const mediaUploadSchema = z
  .object({
    file: z.instanceof(Buffer).meta({ type: 'string', format: 'binary' }),
    purpose: mediaPurposeSchema.default('post'),
  })
  .meta({ id: 'MediaUpload' });

/** How a request refers to an upload. */
export const mediaUrlSchema = z
  .string()
  .max(500)
  .meta({ description: 'A url from POST /media, uploaded by the same account' });

export const fileNameParamsSchema = z.object({
  fileName: z.string().regex(/^[0-9a-f-]{36}(\.thumbnail)?\.jpg$/),
});

export const signatureQuerySchema = z.object({
  expires: z.coerce.number().int(),
  signature: z.string().regex(/^[0-9a-f]{64}$/),
});

export type MediaPurpose = z.output<typeof mediaPurposeSchema>;
export type MediaVariant = 'full' | 'thumbnail';
