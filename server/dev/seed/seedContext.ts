import type { DatabaseTransaction } from '../../src/database/connection.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { saveImage } from '../../src/features/platform/media/uploads.ts';
import { type DemoPicture, renderDemoPicture } from './pictures/renderDemoPicture.ts';

/** `database` is the one transaction of the seed, so that an interrupted seed leaves the database empty. */
export interface SeedContext extends Dependencies {
  database: DatabaseTransaction;
  now: Date;
  /** Returns the media id of `picture`, which is stored once for each uploader. */
  savePicture: (uploaderId: string, picture: DemoPicture) => Promise<string>;
}

export function createSeedContext(dependencies: Dependencies, transaction: DatabaseTransaction): SeedContext {
  const transactionDependencies = { ...dependencies, database: transaction };
  const mediaIds = new Map<string, Promise<string>>();

  function savePicture(uploaderId: string, picture: DemoPicture): Promise<string> {
    const cacheKey = JSON.stringify([uploaderId, picture]);
    const mediaId =
      mediaIds.get(cacheKey) ??
      renderDemoPicture(picture).then(image => saveImage(transactionDependencies, uploaderId, image));
    mediaIds.set(cacheKey, mediaId);
    return mediaId;
  }

  return { ...transactionDependencies, now: dependencies.getCurrentTime(), savePicture };
}
