import { useNavigation } from '@react-navigation/native';

import { useAppStore } from '../../../state/hooks';
import type { AuthRouteName } from './SignInPromptProvider';

/** Returns the function that opens `routeName`, and runs `memberAction` if the user comes back to this screen signed in. */
export function useSignInAndResume(): (routeName: AuthRouteName, memberAction: () => void) => void {
  const navigation = useNavigation();
  const store = useAppStore();

  return function signInAndResume(routeName, memberAction) {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (store.getState().currentUser) {
        memberAction();
      }
    });
    navigation.navigate(routeName);
  };
}
