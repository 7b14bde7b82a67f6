import type { MemberContext } from '../../../http/context.ts';
import { buildActiveClaimCondition } from '../../marketplace/offers/claimStatus.ts';
import { buildOwnerCondition } from '../../marketplace/stores/storeAccess.ts';
import type { AccountCounts } from './schemas.ts';

export function getAccountCounts({ database, user, now }: MemberContext): Promise<AccountCounts> {
  const rowCount = database.fn.countAll<number>().as('rowCount');
  const stores = database.selectFrom('stores').where(buildOwnerCondition(user.id));
  const openClaims = database.selectFrom('claims').where(buildActiveClaimCondition(now));
  const ownClaims = openClaims.where('userId', '=', user.id);
  const offerIds = database.selectFrom('offers').select('id').where('storeId', 'in', stores.select('id'));
  const customerClaims = openClaims.where('offerId', 'in', offerIds);
  const favorites = database
    .selectFrom('favorites')
    .innerJoin('stores', 'stores.id', 'favorites.storeId')
    .where('userId', '=', user.id)
    .where('status', '=', 'published');

  return database
    .selectNoFrom([
      stores.select(rowCount).$asScalar().as('storeCount'),
      stores.where('ownedSince', 'is not', null).select(rowCount).$asScalar().as('onceUnclaimedStoreCount'),
      ownClaims.select(rowCount).$asScalar().as('openClaimCount'),
      customerClaims.select(rowCount).$asScalar().as('customerClaimCount'),
      favorites.select(rowCount).$asScalar().as('favoriteCount'),
    ])
    .executeTakeFirstOrThrow();
}
