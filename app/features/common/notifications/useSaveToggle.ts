import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';

type Settings = Schemas['NotificationSettings'];

export interface ToggleChange {
  name: keyof Settings;
  isOn: boolean;
}

const SETTINGS_FILTER = { queryKey: ['/me/notification-settings'] };

/** Changes the cached setting at once, and reverts it if the request fails. */
export function useSaveToggle(): UseMutationResult<Settings, Error, ToggleChange> {
  const api = useApi();
  const queryClient = useQueryClient();

  function cacheToggle({ name, isOn }: ToggleChange): void {
    queryClient.setQueriesData<Settings>(SETTINGS_FILTER, settings => settings && { ...settings, [name]: isOn });
  }

  return useMutation({
    // Requests of one scope are sent in order, so the last press determines the stored value.
    scope: { id: 'notificationSettings' },
    mutationFn: ({ name, isOn }: ToggleChange) => api.patch('/me/notification-settings', { body: { [name]: isOn } }),
    onMutate: async change => {
      await queryClient.cancelQueries(SETTINGS_FILTER);
      cacheToggle(change);
    },
    onError: (_error, { name, isOn }) => cacheToggle({ name, isOn: !isOn }),
  });
}
