import { useEffect } from 'react';

import { useRecordVisit } from './useRecordVisit';

export function useRecordView(storeId: string): void {
  const recordVisit = useRecordVisit();

  useEffect(() => recordVisit(storeId, 'view'), [recordVisit, storeId]);
}
