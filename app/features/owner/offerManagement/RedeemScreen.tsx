import type { ReactElement } from 'react';

import type { StackScreenProps } from '../../../navigation/routes';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { SignInRequired } from './RedeemAccessStates';
import { RedeemFlow } from './RedeemFlow';

export function RedeemScreen({ route }: StackScreenProps<'Redeem'>): ReactElement {
  const user = useCurrentUser();
  const { storeId, code, scanId } = route.params;

  if (!user) {
    return <SignInRequired />;
  }
  // Each scan starts again, so that the result of an earlier one is never read as its own.
  return <RedeemFlow key={scanId} userId={user.id} storeId={storeId} scannedCode={code} />;
}
