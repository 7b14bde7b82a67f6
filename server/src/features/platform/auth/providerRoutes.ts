import { defineRoute } from '../../../http/route.ts';
import { signInWithProvider } from './providerSignIn.ts';
import { appleSignInSchema, configuredProvidersSchema, providerSignInSchema, sessionSchema } from './schemas.ts';

export const providerRoutes = [
  defineRoute({
    operationId: 'getConfiguredProviders',
    summary: 'Tell which identity providers the server can verify',
    method: 'get',
    path: '/auth/providers',
    access: 'public',
    response: { status: 200, schema: configuredProvidersSchema },
    handleRequest: ({ identityVerifiers: { google, apple } }) => ({ google: Boolean(google), apple: Boolean(apple) }),
  }),
  defineRoute({
    operationId: 'signInWithGoogle',
    summary: 'Sign in or sign up with a Google ID token',
    method: 'post',
    path: '/auth/google',
    access: 'public',
    allowsSuspended: true,
    body: providerSignInSchema,
    response: { status: 200, schema: sessionSchema },
    handleRequest: (context, { body }) => signInWithProvider(context, context.identityVerifiers.google, body),
  }),
  defineRoute({
    operationId: 'signInWithApple',
    summary: 'Sign in or sign up with an Apple identity token and its authorization code',
    method: 'post',
    path: '/auth/apple',
    access: 'public',
    allowsSuspended: true,
    body: appleSignInSchema,
    response: { status: 200, schema: sessionSchema },
    handleRequest: (context, { body }) => signInWithProvider(context, context.identityVerifiers.apple, body),
  }),
];
