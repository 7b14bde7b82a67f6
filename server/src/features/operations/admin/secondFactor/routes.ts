import { defineRoute } from '../../../../http/route.ts';
import { secondFactorChallengeSchema, secondFactorInputSchema } from './schemas.ts';
import { createChallenge, verifyCode } from './totp.ts';

/** The `admin` access level requires the second factor, so the handlers of these routes check the role. */
export const secondFactorRoutes = [
  defineRoute({
    operationId: 'createSecondFactorChallenge',
    summary: "Tell whether an administrator's session needs a TOTP code, and issue a key if none is enrolled",
    method: 'post',
    path: '/auth/second-factor/challenge',
    access: 'member',
    response: { status: 200, schema: secondFactorChallengeSchema },
    handleRequest: createChallenge,
  }),
  defineRoute({
    operationId: 'verifySecondFactor',
    summary: "Accept a TOTP code once, which opens the admin routes to an administrator's session for 12 hours",
    method: 'post',
    path: '/auth/second-factor/verify',
    access: 'member',
    body: secondFactorInputSchema,
    response: { status: 204 },
    handleRequest: (context, { body }) => verifyCode(context, body.code),
  }),
];
