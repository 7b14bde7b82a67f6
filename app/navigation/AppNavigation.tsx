import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OnboardingGate } from '../features/account/onboarding/OnboardingGate';
import { NotificationHost } from '../features/common/notifications/NotificationHost';
import { SignInPromptProvider } from '../features/common/session/SignInPromptProvider';
import { FirstFavoritePrompt } from '../features/marketplace/stores/FirstFavoritePrompt';
import { useLayoutDirection } from '../i18n/language';
import { useTheme } from '../ui/theme';
import { ForegroundGate } from './ForegroundGate';
import { navigationRef } from './navigationRef';
import { OfflineFrame } from './OfflineFrame';
import { RootEffects } from './RootEffects';
import { RootStack } from './RootStack';
import type { StackRoutes } from './routes';

export function AppNavigation({ linking }: { linking: LinkingOptions<StackRoutes> }): ReactElement {
  const direction = useLayoutDirection();
  const { colors, colorScheme } = useTheme();
  const navigationTheme: NavigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <ForegroundGate>
      <OnboardingGate>
        <NavigationContainer ref={navigationRef} direction={direction} theme={navigationTheme} linking={linking}>
          <SignInPromptProvider>
            <OfflineFrame>
              <RootStack />
            </OfflineFrame>
          </SignInPromptProvider>
          <NotificationHost />
          <FirstFavoritePrompt />
          <RootEffects />
        </NavigationContainer>
      </OnboardingGate>
    </ForegroundGate>
  );
}
