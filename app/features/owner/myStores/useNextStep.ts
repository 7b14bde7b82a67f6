import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { readMemberValue, writeMemberValue } from '../../common/session/memberStorage';
import { useCurrentUser } from '../../common/session/useCurrentUser';

/** In the order in which they are suggested, each with the action that the viewer needs for it. */
const STEPS = [
  { name: 'hours', action: 'edit' },
  { name: 'items', action: 'manageItems' },
  { name: 'offer', action: 'manageOffers' },
  { name: 'sharing', action: 'edit' },
] as const;

export type StepName = (typeof STEPS)[number]['name'];

interface NextStep {
  name: StepName;
  /** Stops suggesting this step for the store, on this device. */
  dismissStep: () => void;
}

function useDismissedSteps(storeId: string): [StepName[] | undefined, (names: StepName[]) => void] {
  const queryClient = useQueryClient();
  const userId = useCurrentUser()?.id ?? '';
  const storageName = `dismissedSteps.${storeId}`;
  const queryKey = [storageName, userId];
  const { data: dismissedNames } = useQuery({
    queryKey,
    queryFn: async () => (await readMemberValue<StepName[]>(userId, storageName)) ?? [],
  });

  function setDismissedNames(names: StepName[]): void {
    queryClient.setQueryData(queryKey, names);
    writeMemberValue(userId, storageName, names);
  }

  return [dismissedNames, setDismissedNames];
}

/** Whether each step is done, or `undefined` while that is unknown. */
function useStepCompletion(store: Schemas['Store']): Record<StepName, boolean | undefined> {
  const { allowedActions } = store;
  const path = { id: store.id };
  const canManageOffers = allowedActions.includes('manageOffers');
  const { data: items } = useApiQuery(
    '/stores/{id}/items',
    allowedActions.includes('manageItems') ? { path, query: { limit: 1 } } : null,
  );
  const { data: activeOffers } = useApiQuery(
    '/stores/{id}/offers',
    canManageOffers ? { path, query: { state: 'active', limit: 1 } } : null,
  );
  const { data: scheduledOffers } = useApiQuery(
    '/stores/{id}/offers',
    activeOffers?.data.length === 0 ? { path, query: { state: 'scheduled', limit: 1 } } : null,
  );

  return {
    hours: Object.keys(store.hours).length > 0,
    items: items && items.data.length > 0,
    offer: activeOffers?.data.length ? true : scheduledOffers && scheduledOffers.data.length > 0,
    sharing: false,
  };
}

/** The first step that the viewer may do, and has neither done nor dismissed. It is `null` while that is unknown. */
export function useNextStep(store: Schemas['Store']): NextStep | null {
  const [dismissedNames, setDismissedNames] = useDismissedSteps(store.id);
  const completion = useStepCompletion(store);
  if (!dismissedNames) {
    return null;
  }

  const step = STEPS.find(
    ({ name, action }) => store.allowedActions.includes(action) && !dismissedNames.includes(name) && !completion[name],
  );
  if (!step || completion[step.name] === undefined) {
    return null;
  }
  return { name: step.name, dismissStep: () => setDismissedNames([...dismissedNames, step.name]) };
}
