import { HOUR_MS, SECOND_MS } from '../../clock.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { getPreferredLanguage } from '../../http/language.js';
import { enforceRateLimit, refundRateLimit } from '../../http/rateLimit.js';
import { defineRoute } from '../../http/route.js';
import { createSession } from '../../http/sessions.js';
import { computeKeyedHash } from '../../keyedHash.js';
import { hashEmail } from '../users/email.js';
import { getUser } from '../users/queries.js';
import {
  assertCooldownElapsed,
  CODE_LIFETIME_MS,
  consumeCode,
  RESEND_COOLDOWN_MS,
  sendCode,
} from './codes.js';
import { deleteSession, findOrCreateUser } from './queries.js';
import {
  codeDeliverySchema,
  codeRequestSchema,
  codeVerificationSchema,
  sessionSchema,
} from './schemas.js';

const CODES_PER_EMAIL = { name: 'code-email', max: 10, windowMs: HOUR_MS };
/** High, since a dormitory or a carrier's customers share one address. */
const CODES_PER_IP_ADDRESS = { name: 'code-ip', max: 600, windowMs: HOUR_MS };

const requestCode = defineRoute({
  method: 'post',
  path: '/auth/code',
  operationId: 'requestCode',
  summary: 'Email a six-digit sign-in code',
  access: 'public',
  body: codeRequestSchema,
  response: codeDeliverySchema,
  async handler({ body, request, ...context }) {
    const { database, config } = context;
    const addressHash = computeKeyedHash(config, 'ip', request.ip ?? '');
    const emailHash = hashEmail(config, body.email);
    // First, so that taps during the cooldown do not use up the hourly limit.
    await assertCooldownElapsed(context, emailHash);
    await enforceRateLimit(database, CODES_PER_EMAIL, emailHash.toString('hex'));
    try {
      await enforceRateLimit(database, CODES_PER_IP_ADDRESS, addressHash.toString('hex'));
      await sendCode(context, body.email, body.language ?? getPreferredLanguage(request));
    } catch (error) {
      // Only sent codes count, or retries during an SMTP outage would lock the member out.
      await refundRateLimit(database, CODES_PER_EMAIL, emailHash.toString('hex'));
      throw error;
    }
    return {
      resendAfterSeconds: RESEND_COOLDOWN_MS / SECOND_MS,
      expiresInSeconds: CODE_LIFETIME_MS / SECOND_MS,
    };
  },
});

const verifyCode = defineRoute({
  method: 'post',
  path: '/auth/verify',
  operationId: 'verifyCode',
  summary: 'Exchange a code for a session, creating the account if it is new',
  access: 'public',
  body: codeVerificationSchema,
  response: sessionSchema,
  async handler({ body, ...context }) {
    const { database, config, clock } = context;
    const session = await runTransaction(database, async (transaction) => {
      if (!(await consumeCode(transaction, context, body))) return null;
      const userId = await findOrCreateUser(transaction, config, body.email);
      const token = await createSession(transaction, userId, clock.now());
      return { token, user: await getUser(transaction, config, userId) };
    });
    if (!session) {
      throw new ApiError(401, 'invalid_code', 'The code is wrong or has expired', {
        code: 'invalid',
      });
    }
    return session;
  },
});

const signOut = defineRoute({
  method: 'post',
  path: '/auth/signout',
  operationId: 'signOut',
  summary: "Revoke the request's token",
  access: 'signedIn',
  handler: ({ database, viewer }) => deleteSession(database, viewer.sessionId),
});

export const authRoutes = [requestCode, verifyCode, signOut];
