import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import type { IdentityProviders } from '../../../services/device/identity/identity';
import { useServices } from '../../../services/services';
import { useAppDispatch } from '../../../state/hooks';
import { startSession } from '../../common/session/sessionSlices';
import { useInitialProfile } from './useInitialProfile';

type ProviderName = keyof IdentityProviders;

const PROVIDER_NAMES: ProviderName[] = ['apple', 'google'];

interface ProviderSignIn {
  /** Those that both this device and the server are configured for. */
  availableProviders: ProviderName[];
  pendingProvider: ProviderName | undefined;
  signInWithProvider: (providerName: ProviderName) => void;
}

export function useProviderSignIn(): ProviderSignIn {
  const api = useApi();
  const dispatch = useAppDispatch();
  const initialProfile = useInitialProfile();
  const { identityProviders } = useServices();
  const { data: serverProviders } = useApiQuery('/auth/providers', {});

  async function requestSession(providerName: ProviderName): Promise<Schemas['Session'] | null> {
    const credential = await identityProviders[providerName]?.requestCredential();
    return credential ? api.post(`/auth/${providerName}`, { body: { ...credential, ...initialProfile } }) : null;
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: requestSession,
    onSuccess: session => session && dispatch(startSession(session)),
  });

  return {
    availableProviders: PROVIDER_NAMES.filter(name => identityProviders[name] && serverProviders?.[name]),
    pendingProvider: isPending ? variables : undefined,
    signInWithProvider: mutate,
  };
}
