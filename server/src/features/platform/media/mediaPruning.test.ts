import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createAdmin, postContent } from '../../../../test/factories/admins.ts';
import { createItem } from '../../../../test/factories/items.ts';
import { createPhotoUrl } from '../../../../test/factories/media.ts';
import { createOffer } from '../../../../test/factories/offers.ts';
import { postOwnershipRequest } from '../../../../test/factories/storeRequests.ts';
import { createDraftStore, createUnclaimedStore } from '../../../../test/factories/stores.ts';
import { fetchStatuses, pruneAfterDays, uploadPhoto } from '../../../../test/factories/uploads.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { startTransaction, waitForBlockedQuery } from '../../../../test/locks.ts';
import { database } from '../../../../test/testServer.ts';
import { PRUNING_BATCH_SIZE } from './mediaPruning.ts';
import { parseMediaId } from './mediaUrls.ts';

/** Each column that holds media ids, with a request that saves the upload at `url` in it. */
const MEDIA_COLUMNS = {
  'stores.photo_ids': (user, url) => createDraftStore(user, { photos: [url] }),
  'items.photo_ids': async (user, url) => createItem(user, await createDraftStore(user), { photos: [url] }),
  'store_requests.photo_ids': async (user, url) =>
    postOwnershipRequest(user, await createUnclaimedStore(), { photos: [url] }),
  'landmarks.photo_ids': (user, url) => postContent(user, 'landmarks', { photos: [url] }),
  'offers.image_id': async (user, photoUrl) => createOffer(user, await createDraftStore(user), { photoUrl }),
  'news_posts.image_id': (user, imageUrl) => postContent(user, 'news', { imageUrl }),
  'banners.image_id': (user, imageUrl) => postContent(user, 'banners', { imageUrl }),
};

/** The other uuid columns whose content no foreign key declares. */
const OTHER_COLUMNS = [
  'admin_actions.target_id',
  'appeals.subject_id',
  'claims.issuer_id',
  'claims.offer_id',
  'claims.store_id',
  'import_rows.target_id',
  'manager_edits.target_id',
  'notifications.event_id',
  'promotions.target_id',
  'ratings.target_id',
  'reports.target_id',
];

async function listPossibleMediaColumns() {
  const { rows } = await sql`
    SELECT relname || '.' || attname AS name
    FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
      AND atttypid IN ('uuid'::regtype, 'uuid[]'::regtype) AND attname <> 'id'
      AND NOT EXISTS (
        SELECT FROM pg_constraint
        WHERE contype = 'f' AND conrelid = attrelid AND attnum = ANY (conkey) AND confrelid <> 'media'::regclass
      )`.execute(database);
  return rows.map(({ name }) => name);
}

describe('mediaPruningJob', () => {
  it('is tested with every column that can hold a media id', async () => {
    const columnNames = await listPossibleMediaColumns();

    expect(new Set(columnNames)).toEqual(new Set([...Object.keys(MEDIA_COLUMNS), ...OTHER_COLUMNS]));
  });

  it.each([
    ['retains', 6, 200],
    ['deletes', 8, 404],
  ])('%s an unsaved upload after %i days', async (_action, dayCount, expectedStatus) => {
    const media = await uploadPhoto(await createUser());

    await pruneAfterDays(dayCount);

    expect(await fetchStatuses(media)).toEqual([expectedStatus, expectedStatus]);
  });

  it('deletes more uploads than one batch holds', async () => {
    const { id: uploaderId } = await createUser();
    await database
      .insertInto('media')
      .values(Array(PRUNING_BATCH_SIZE + 1).fill({ uploaderId }))
      .execute();

    await pruneAfterDays(8);

    expect(await database.selectFrom('media').select('id').execute()).toEqual([]);
  });

  it.each(['stores', 'landmarks'])('retains an upload that is being saved to %s', async tableName => {
    const admin = await createAdmin();
    const media = await uploadPhoto(admin);
    const blockingTransaction = await startTransaction();
    await sql`LOCK TABLE ${sql.table(tableName)} IN SHARE MODE`.execute(blockingTransaction);
    const pendingSave = MEDIA_COLUMNS[`${tableName}.photo_ids`](admin, media.url);
    await waitForBlockedQuery();

    await pruneAfterDays(8);
    await blockingTransaction.commit().execute();
    await pendingSave;

    expect(await fetchStatuses(media)).toEqual([200, 200]);
  });
});

describe.each(Object.entries(MEDIA_COLUMNS))('an upload in %s', (qualifiedName, saveUpload) => {
  const [tableName, columnName] = qualifiedName.split('.');

  async function saveUploadAndPrune() {
    const admin = await createAdmin();
    const media = await uploadPhoto(admin);
    await saveUpload(admin, media.url);
    await pruneAfterDays(8);
    return media;
  }

  it('is retained', async () => {
    expect(await fetchStatuses(await saveUploadAndPrune())).toEqual([200, 200]);
  });

  it('is deleted after its row', async () => {
    const media = await saveUploadAndPrune();
    await database.deleteFrom(tableName).execute();

    await pruneAfterDays(8);

    expect(await fetchStatuses(media)).toEqual([404, 404]);
  });

  it('is deleted after it is replaced', async () => {
    const media = await saveUploadAndPrune();
    const mediaId = parseMediaId(await createPhotoUrl(await createUser()));
    await database
      .updateTable(tableName)
      .set(columnName, columnName.endsWith('_ids') ? [mediaId] : mediaId)
      .execute();

    await pruneAfterDays(8);

    expect(await fetchStatuses(media)).toEqual([404, 404]);
  });
});
