import type { Schemas } from '../../../services/api/apiTypes';

export type RatingTarget = Pick<Schemas['Rating'], 'targetType' | 'targetId'>;

/** The store or item whose ratings a screen shows. */
export interface RatedListing {
  target: RatingTarget;
  name: string;
  /** The store itself, or the item's store. */
  store: Pick<Schemas['Store'], 'allowedActions' | 'thumbnailUrl'>;
}
