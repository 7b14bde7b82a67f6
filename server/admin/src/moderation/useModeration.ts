import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useNotify } from 'react-admin';

import { sendRequest } from '../api/httpClient.ts';
import { useErrorNotification } from '../api/useErrorNotification.ts';
import { useIdempotencyKey } from '../api/useIdempotencyKey.ts';

export interface ModerationRequest {
  resource:
    | 'stores'
    | 'users'
    | 'items'
    | 'offers'
    | 'ratings'
    | 'replies'
    | 'appeals'
    | 'reports'
    | 'ownership-requests'
    | 'duplicate-reviews'
    | 'suggestions';
  id: string;
  action:
    | 'hide'
    | 'restore'
    | 'resolve'
    | 'dismiss'
    | 'approve'
    | 'reject'
    | 'close'
    | 'reopen'
    | 'transfer'
    | 'release'
    | 'merge'
    | 'suspend'
    | 'coin-adjustments';
}

/** The mutation takes the request's body. It stays pending until the lists on screen show its result. */
export function useModeration({
  resource,
  id,
  action,
}: ModerationRequest): UseMutationResult<undefined, Error, object> {
  const queryClient = useQueryClient();
  const notify = useNotify();
  const idempotencyKey = useIdempotencyKey();
  // Unlike the other approvals, that of a review or a reply does not notify its author.
  const isTextApproval = action === 'approve' && (resource === 'ratings' || resource === 'replies');

  return useMutation({
    mutationFn: body => sendRequest('POST', `/admin/api/${resource}/${id}/${action}`, { body, idempotencyKey }),
    async onSuccess() {
      await queryClient.invalidateQueries();
      notify(`moderation.done.${isTextApproval ? 'publish' : action}`);
    },
    onError: useErrorNotification(),
  });
}
