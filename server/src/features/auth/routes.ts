import { defineRoute } from '../../http/route.ts';
import { userSchema } from '../users/schemas.ts';
import { resendVerificationCode, verifyEmail } from './emailVerification.ts';
import { sessionSchema, signInSchema, signUpSchema, verifyEmailSchema } from './schemas.ts';
import { signIn, signOut, signUp } from './sessions.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'signUp',
    summary: 'Create an account and mail its verification code',
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    body: signUpSchema,
    response: { status: 201, schema: sessionSchema },
    handleRequest: (context, { body }) => signUp(context, body),
  }),
  defineRoute({
    operationId: 'signIn',
    summary: 'Sign in with an e-mail address and a password',
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: signInSchema,
    response: { status: 200, schema: sessionSchema },
    handleRequest: (context, { body }) => signIn(context, body),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: "Revoke the request's bearer token",
    method: 'post',
    path: '/auth/logout',
    access: 'member',
    response: { status: 204 },
    handleRequest: signOut,
  }),
  defineRoute({
    operationId: 'verifyEmail',
    summary: "Verify the caller's e-mail address with the mailed code",
    method: 'post',
    path: '/auth/verify',
    access: 'member',
    body: verifyEmailSchema,
    response: { status: 200, schema: userSchema },
    handleRequest: (context, { body }) => verifyEmail(context, body.code),
  }),
  defineRoute({
    operationId: 'resendVerificationCode',
    summary: 'Mail a new verification code',
    method: 'post',
    path: '/auth/verify/resend',
    access: 'member',
    response: { status: 204 },
    handleRequest: resendVerificationCode,
  }),
];
