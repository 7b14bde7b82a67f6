import { defineRoute } from '../../../http/route.ts';
import { getUser, updateProfile } from './profile.ts';
import { profileChangesSchema, userSchema } from './schemas.ts';

export const userRoutes = [
  defineRoute({
    operationId: 'getProfile',
    summary: "Get the caller's profile",
    method: 'get',
    path: '/me',
    access: 'member',
    response: { status: 200, schema: userSchema },
    handleRequest: ({ database, user }) => getUser(database, user.id),
  }),
  defineRoute({
    operationId: 'updateProfile',
    summary: "Change the caller's profile",
    method: 'patch',
    path: '/me',
    access: 'member',
    body: profileChangesSchema,
    response: { status: 200, schema: userSchema },
    handleRequest: (context, { body }) => updateProfile(context, body),
  }),
];
