import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { updatePreferences } from '../../common/session/preferencesSlice';
import { Tutorial } from './Tutorial';

/** Shows the tutorial instead of `children` until it is finished or skipped. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const tutorialSeen = useAppSelector(state => state.preferences.tutorialSeen);

  return tutorialSeen ? children : <Tutorial onFinish={() => dispatch(updatePreferences({ tutorialSeen: true }))} />;
}
