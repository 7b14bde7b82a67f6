import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useDeviceLocationSync } from '../app/features/common/location/useDeviceLocationSync';
import { SignInPromptProvider } from '../app/features/common/session/SignInPromptProvider';
import { navigationRef } from '../app/navigation/navigationRef';
import { AppProviders } from '../app/providers/AppProviders';
import { launchRoot } from './launch';

const Stack = createNativeStackNavigator();

function SingleScreenNavigation({ component, params, onNavigate }) {
  useDeviceLocationSync();

  return (
    <NavigationContainer
      ref={navigationRef}
      onUnhandledAction={({ type, payload }) => onNavigate(payload?.name ?? type, payload?.params)}
    >
      <SignInPromptProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ScreenUnderTest" component={component} initialParams={params} />
        </Stack.Navigator>
      </SignInPromptProvider>
    </NavigationContainer>
  );
}

/**
 * Renders one screen with the route `params`; the other options are those of launchRoot.
 * The returned `onNavigate` mock receives `(routeName, params)` for each navigation, and `'GO_BACK'` for going back.
 */
export async function renderScreen(component, { params, ...options } = {}) {
  const onNavigate = jest.fn();
  const { services } = await launchRoot(
    fakeServices => (
      <AppProviders services={fakeServices}>
        <SingleScreenNavigation component={component} params={params} onNavigate={onNavigate} />
      </AppProviders>
    ),
    options,
  );
  return { services, onNavigate };
}
