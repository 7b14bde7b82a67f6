import { fireEvent, screen } from '@testing-library/react-native';

import { setAppState } from '../../test/appState';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { buildUser } from '../../test/fixtures/users';
import { pressControl } from '../../test/interactions';
import { advanceTime, launchRoot } from '../../test/launch';
import { createProblemReply, mockApi } from '../../test/mockApi';
import { renderScreen } from '../../test/renderScreen';
import { PreferencesSection } from '../features/account/settings/PreferencesSection';
import { useCurrentUser } from '../features/common/session/useCurrentUser';
import { useApiQuery } from '../services/api/queries';
import { Text } from '../ui/Text';
import { AppProviders } from './AppProviders';

function SessionScreen() {
  useApiQuery('/me/stores', {});
  return <Text>{useCurrentUser()?.displayName ?? 'Visitor'}</Text>;
}

describe('session', () => {
  it('is restored at launch', async () => {
    await renderScreen(SessionScreen, { user: buildUser({ displayName: 'Reem' }) });

    expect(screen.getByText('Reem')).toBeOnTheScreen();
  });

  it('ends when the server rejects the token', async () => {
    mockApi.onGet('/me/stores').reply(...createProblemReply(401, 'unauthenticated'));

    const { services } = await renderScreen(SessionScreen, { user: buildUser() });

    expect(await screen.findByText('Visitor')).toBeOnTheScreen();
    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  it('discards a token that survived a reinstall', async () => {
    const { tokenStorage } = createFakeServices();
    await tokenStorage.writeToken('token-of-previous-install');

    await renderScreen(SessionScreen, { keepsStorage: true, services: { tokenStorage } });

    expect(await tokenStorage.readToken()).toBeNull();
  });

  it('opens VerifyEmail when the server requires a verified address', async () => {
    mockApi.onGet('/me/stores').reply(...createProblemReply(403, 'email_unverified'));

    const { onNavigate } = await renderScreen(SessionScreen, { user: buildUser({ emailVerified: false }) });

    expect(onNavigate).toHaveBeenCalledWith('VerifyEmail', undefined);
  });
});

describe('native views', () => {
  it('take the stored theme at launch', async () => {
    const { services } = await renderScreen(PreferencesSection, { preferences: { theme: 'dark' } });

    expect(services.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('take the stored theme when the app is opened after a launch in the background', async () => {
    await setAppState('background');
    const { services } = await renderScreen(PreferencesSection, { preferences: { theme: 'dark' } });
    services.appearance.setColorScheme.mockClear();

    await setAppState('active');

    expect(services.appearance.setColorScheme).toHaveBeenCalledWith('dark');
  });

  it('follow a change of theme', async () => {
    const { services } = await renderScreen(PreferencesSection, { preferences: { theme: 'dark' } });

    await pressControl(/Appearance/);
    await pressControl('System', 'radio');

    expect(services.appearance.setColorScheme).toHaveBeenLastCalledWith('system');
  });
});

describe('error boundary', () => {
  it('renders the app again after a crash and a retry', async () => {
    let isBroken = true;
    function UnstableScreen() {
      if (isBroken) {
        throw new Error('Render failed');
      }
      return <Text>Recovered</Text>;
    }
    // React logs each error that a boundary catches.
    console.error.mockImplementationOnce(() => console.error.mockClear());
    await launchRoot(services => (
      <AppProviders services={services}>
        <UnstableScreen />
      </AppProviders>
    ));

    isBroken = false;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime();

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
