import { compileOnce } from '../../../database/compiledQueries.ts';
import type { Database } from '../../../database/connection.ts';
import { createNotFoundError } from '../../../http/apiError.ts';
import type { MemberContext } from '../../../http/context.ts';
import { type ProfileChanges, type User, userSchema } from './schemas.ts';

const USER_COLUMNS = userSchema.omit({ hasPassword: true }).keyof().options;

const findUsers = compileOnce((database, { userId }: { userId: string }) =>
  database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .select(eb => eb('passwordHash', 'is not', null).$castTo<boolean>().as('hasPassword'))
    .where('id', '=', userId),
);

export async function getUser(database: Database, userId: string): Promise<User> {
  const [user] = await findUsers(database, { userId });
  if (!user) {
    throw createNotFoundError('User', userId);
  }
  return user;
}

export async function updateProfile({ database, user }: MemberContext, changes: ProfileChanges): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await database.updateTable('users').set(changes).where('id', '=', user.id).execute();
  }
  return getUser(database, user.id);
}
