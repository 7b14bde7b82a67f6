import type { MemberContext } from '../../../http/context.ts';
import { buildClaimStatus } from '../../marketplace/claims/claimStatus.ts';
import { buildOwnerCondition } from '../../marketplace/stores/storeAccess.ts';
import type { AccountCounts } from './schemas.ts';

export function getAccountCounts({ database, user, now }: MemberContext): Promise<AccountCounts> {
  const rowCount = database.fn.countAll<number>().as('rowCount');
  const stores = database.selectFrom('stores').where(buildOwnerCondition(user.id));
  const openClaims = database
    .selectFrom('claims')
    .innerJoin('offers', 'offers.id', 'claims.offerId')
    .where('userId', '=', user.id)
    .where(buildClaimStatus(now), '=', 'active');
  const favorites = database
    .selectFrom('favorites')
    .innerJoin('stores', 'stores.id', 'favorites.storeId')
    .where('userId', '=', user.id)
    .where('status', '=', 'published');

  return database
    .selectNoFrom([
      stores.select(rowCount).$asScalar().as('storeCount'),
      openClaims.select(rowCount).$asScalar().as('openClaimCount'),
      favorites.select(rowCount).$asScalar().as('favoriteCount'),
    ])
    .executeTakeFirstOrThrow();
}
