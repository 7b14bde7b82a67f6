import { useRequiredContext } from '../../../services/useRequiredContext';
import { useAppStore } from '../../../state/hooks';
import { SignInPromptContext } from './SignInPromptProvider';
import { useSignInAndResume } from './useSignInAndResume';

/**
 * Returns the function that runs `memberAction` at once for a member. A visitor is shown `reason` in the sign-in
 * sheet, and the action runs if they come back to this screen signed in.
 */
export function useRequireMember(): (reason: string, memberAction: () => void) => void {
  const signInAndResume = useSignInAndResume();
  const store = useAppStore();
  const showPrompt = useRequiredContext(SignInPromptContext, 'SignInPromptContext');

  return function requireMember(reason, memberAction) {
    if (store.getState().currentUser) {
      memberAction();
    } else {
      showPrompt({ reason, onAccept: routeName => signInAndResume(routeName, memberAction) });
    }
  };
}
