import { useState } from 'react';

import type { StackRoutes } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { type PagedQuery, usePagedApiQuery } from '../../../services/api/queries';
import { usePublishedStores } from '../myStores/usePublishedStores';

type Target = Pick<Schemas['Promotion'], 'targetType' | 'targetId'>;

export interface TargetSelection {
  storeId: string;
  targetType: Target['targetType'];
  /** `null` when the target is an item and `itemsQuery` has supplied none. */
  target: Target | null;
  stores: Schemas['Store'][];
  itemsQuery: PagedQuery<Schemas['Item']>;
  selectTargetType: (targetType: Target['targetType']) => void;
  selectStore: (storeId: string) => void;
  selectItem: (itemId: string) => void;
}

export function usePromotionTarget(initialIds: StackRoutes['Promote']): TargetSelection {
  const [ids, setIds] = useState(initialIds);
  const [targetType, setTargetType] = useState<Target['targetType']>(initialIds.itemId ? 'item' : 'store');
  const { storeId } = ids;
  const stores = usePublishedStores('promote');
  const itemsQuery = usePagedApiQuery('/stores/{id}/items', targetType === 'item' ? { path: { id: storeId } } : null);
  const targetId = targetType === 'store' ? storeId : (ids.itemId ?? itemsQuery.data?.[0]?.id);

  return {
    storeId,
    targetType,
    target: targetId ? { targetType, targetId } : null,
    stores,
    itemsQuery,
    selectTargetType: setTargetType,
    selectStore: selectedStoreId => setIds({ storeId: selectedStoreId }),
    selectItem: itemId => setIds({ storeId, itemId }),
  };
}
