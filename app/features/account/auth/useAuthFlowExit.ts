import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { StackRoutes } from '../../../navigation/routes';
import { useCurrentUser } from '../../common/session/useCurrentUser';

const AUTH_ROUTE_NAMES: string[] = [
  'SignIn',
  'SignUp',
  'ForgotPassword',
  'ResetPassword',
] satisfies (keyof StackRoutes)[];

/**
 * Once the visitor is signed in, removes all sign-in screens from the stack in one step.
 * With `opensVerification`, VerifyEmail takes their place if the address is unverified.
 */
export function useAuthFlowExit({ opensVerification = false } = {}): void {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [hasMemberRoutes, setHasMemberRoutes] = useState(false);
  const isFinished = useIsFocused() && hasMemberRoutes;
  const needsVerification = opensVerification && !user?.emailVerified;

  // A sign-in adds routes to the stack, which refuses a reset until its state lists them.
  useEffect(
    () =>
      navigation.addListener('state', ({ data }) => setHasMemberRoutes(data.state.routeNames.includes('VerifyEmail'))),
    [navigation],
  );

  useEffect(() => {
    if (isFinished) {
      navigation.dispatch(state => {
        const remainingRoutes = state.routes.filter(route => !AUTH_ROUTE_NAMES.includes(route.name));
        const routes = needsVerification ? [...remainingRoutes, { name: 'VerifyEmail' }] : remainingRoutes;
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      });
    }
  }, [isFinished, navigation, needsVerification]);
}
