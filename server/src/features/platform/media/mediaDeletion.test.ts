import { describe, expect, it, vi } from 'vitest';

import { createBanner, createLandmark, createNewsPost } from '../../../../test/factories/content.ts';
import { createPublishedStore } from '../../../../test/factories/stores.ts';
import { fetchStatuses, uploadPhoto } from '../../../../test/factories/uploads.ts';
import { createUser } from '../../../../test/factories/users.ts';
import { dependencies, runQueuedJobs } from '../../../../test/testServer.ts';
import { parseMediaId } from './mediaUrls.ts';

async function deleteAccountAndRunJobs(member) {
  await member.api.delete('/me').expect(204);
  await runQueuedJobs();
}

describe('mediaDeletionJob', () => {
  it("deletes both sizes of a deleted owner's store photo", async () => {
    const owner = await createUser();
    const media = await uploadPhoto(owner);
    await createPublishedStore(owner, { photos: [media.url] });

    await deleteAccountAndRunJobs(owner);

    expect(await fetchStatuses(media)).toEqual([404, 404]);
  });

  it('deletes the files in a retry after a storage failure', async () => {
    const member = await createUser();
    const media = await uploadPhoto(member);
    vi.spyOn(dependencies.mediaStorage, 'delete').mockRejectedValueOnce(new Error('Storage is unavailable'));
    await deleteAccountAndRunJobs(member);

    await runQueuedJobs();

    expect(await fetchStatuses(media)).toEqual([404, 404]);
  });

  it("retains another member's upload that no listing has yet", async () => {
    const media = await uploadPhoto(await createUser());

    await deleteAccountAndRunJobs(await createUser());

    expect(await fetchStatuses(media)).toEqual([200, 200]);
  });

  it.each([
    ['landmark', mediaId => createLandmark({ photoIds: [mediaId] })],
    ['news post', imageId => createNewsPost({ imageId })],
    ['banner', imageId => createBanner({ imageId })],
  ])("retains the image of a deleted administrator's %s", async (_contentName, createContent) => {
    const administrator = await createUser({ role: 'admin' });
    const media = await uploadPhoto(administrator);
    await createContent(parseMediaId(media.url));

    await deleteAccountAndRunJobs(administrator);

    expect(await fetchStatuses(media)).toEqual([200, 200]);
  });
});
