import type { UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../../services/api/apiTypes';
import { type PagedQuery, useApiQuery, usePagedApiQuery } from '../../../services/api/queries';
import type { RatingTarget } from './ratedListing';

export function useRatingSummary(target: RatingTarget): UseQueryResult<Schemas['RatingSummary']> {
  return useApiQuery('/ratings/summary', { query: target });
}

export function useRatings(target: RatingTarget): PagedQuery<Schemas['Rating']> {
  return usePagedApiQuery('/ratings', { query: target });
}
