import { hash as hashPassword } from '@node-rs/argon2';
import type { Insertable } from 'kysely';

import type { Users } from '../../src/database/tables.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.ts';
import type { SeedContext } from './seedContext.ts';

const PROFILE_CITY = { city: 'Berlin', lat: 52.5244, lng: 13.4105 };

export interface SeededUsers {
  ownerId: string;
  managerId: string;
  cashierId: string;
  memberId: string;
  adminId: string;
  /** The owners of the demo stores that the test owner does not own. */
  merchantIds: [string, string];
}

export async function seedUsers({ database }: SeedContext): Promise<SeededUsers> {
  const passwordHash = await hashPassword(TEST_PASSWORD);

  async function insertUser(columns: Insertable<Users>): Promise<string> {
    const user = await database
      .insertInto('users')
      .values({ passwordHash, emailVerified: true, ...PROFILE_CITY, ...columns })
      .returning('id')
      .executeTakeFirstOrThrow();
    return user.id;
  }

  return {
    ownerId: await insertUser(TEST_LOGINS.owner),
    managerId: await insertUser(TEST_LOGINS.manager),
    cashierId: await insertUser(TEST_LOGINS.cashier),
    memberId: await insertUser(TEST_LOGINS.member),
    adminId: await insertUser({ ...TEST_LOGINS.admin, role: 'admin' }),
    merchantIds: [
      await insertUser({ email: 'nadim@example.com', displayName: 'نديم حداد' }),
      await insertUser({ email: 'salma@example.com', displayName: 'سلمى بن علي' }),
    ],
  };
}
