import { z } from 'zod';
import { languageSchema } from '../../http/language.js';
import { emailSchema } from '../users/email.js';
import { userSchema } from '../users/schemas.js';

export const codeRequestSchema = z
  .object({ email: emailSchema, language: languageSchema.optional() })
  .meta({ id: 'CodeRequest', description: 'language defaults to the Accept-Language header' });

export const codeDeliverySchema = z
  .object({ resendAfterSeconds: z.int(), expiresInSeconds: z.int() })
  .meta({ id: 'CodeDelivery' });

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite((code) => code.normalize('NFKC').replace(/\s/g, ''))
      .regex(/^\d{6}$/),
  })
  .meta({ id: 'CodeVerification' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
