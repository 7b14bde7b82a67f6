import { useNavigation } from '@react-navigation/native';

import { useRequiredContext } from '../../services/useRequiredContext';
import { useAppStore } from '../../state/hooks';
import { type AuthRouteName, SignInPromptContext } from './SignInPromptProvider';

/**
 * Returns the function that runs `memberAction` at once for a member. A visitor is shown `reason` in the sign-in
 * sheet, and the action runs if they come back to this screen signed in.
 */
export function useRequireMember(): (reason: string, memberAction: () => void) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  const showPrompt = useRequiredContext(SignInPromptContext, 'SignInPromptContext');

  function isSignedIn(): boolean {
    return store.getState().currentUser !== null;
  }

  function signInAndResume(routeName: AuthRouteName, memberAction: () => void): void {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (isSignedIn()) {
        memberAction();
      }
    });
    navigation.navigate(routeName);
  }

  return function requireMember(reason, memberAction) {
    if (isSignedIn()) {
      memberAction();
    } else {
      showPrompt({ reason, onAccept: routeName => signInAndResume(routeName, memberAction) });
    }
  };
}
