import { publishUnclaimedStore } from '../../src/features/owner/storeManagement/storeClosure.ts';
import { insertStore, type WriteContext } from '../../src/features/owner/storeManagement/storeWrites.ts';
import { type DemoOwnershipRequest, unclaimedStores } from './data/stores/unclaimedStores.ts';
import type { SeedContext } from './seedContext.ts';
import type { SeededUsers } from './seedUsers.ts';

async function seedOwnershipRequest(
  { database, savePicture }: SeedContext,
  storeId: string,
  { email, displayName, phone, note, picture }: DemoOwnershipRequest,
): Promise<void> {
  const { id: userId } = await database
    .insertInto('users')
    .values({ email, displayName, emailVerified: true })
    .returning('id')
    .executeTakeFirstOrThrow();
  const photoIds = [await savePicture(userId, picture)];
  await database
    .insertInto('storeRequests')
    .values({ kind: 'ownership', storeId, userId, phone, note, photoIds })
    .execute();
}

export async function seedUnclaimedStores(context: SeedContext, { adminId }: SeededUsers): Promise<void> {
  const writeContext: WriteContext = { actor: { kind: 'administrator', userId: adminId }, now: context.now };

  for (const { request, ...input } of unclaimedStores) {
    const draft = await insertStore(context.database, writeContext, { ownerId: null, source: 'operator' }, input);
    await publishUnclaimedStore(context.database, writeContext, draft);
    if (request) {
      await seedOwnershipRequest(context, draft.id, request);
    }
  }
}
