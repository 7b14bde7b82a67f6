import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createProblemReply, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { Button } from '../../../ui/Button';
import { useSignOut, useSignOutQueueSync } from './useSignOut';

function SignOutScreen() {
  useSignOutQueueSync();
  return <Button label="Sign out" onPress={useSignOut()} />;
}

async function signOutOffline() {
  const { services } = await renderScreen(SignOutScreen, { user: buildUser() });
  mockApi.onAny().networkError();
  await pressControl('Sign out');
  mockApi.reset();
  return services;
}

/** A new process starts with the online flag set. */
function closeApp() {
  screen.unmount();
  onlineManager.setOnline(true);
}

function listAuthorizationHeaders() {
  return mockApi.history.post.map(request => request.headers.Authorization);
}

describe('a sign-out while offline', () => {
  it('revokes the token on reconnection', async () => {
    const { tokenStorage } = await signOutOffline();
    mockApi.onPost('/auth/logout').reply(204);

    act(() => onlineManager.setOnline(true));
    await advanceTime();

    expect(listAuthorizationHeaders()).toEqual(['Bearer test-token']);
    expect(await tokenStorage.readUnrevokedTokens()).toEqual([]);
  });

  it('revokes the token after a restart', async () => {
    const services = await signOutOffline();
    closeApp();

    await renderScreen(SignOutScreen, { services, keepsStorage: true });

    expect(listAuthorizationHeaders()).toEqual(['Bearer test-token']);
  });

  it("discards a token that is already invalid, without ending the next member's session", async () => {
    const services = await signOutOffline();
    closeApp();
    mockApi.onPost('/auth/logout').reply(...createProblemReply(401, 'unauthenticated'));

    await renderScreen(SignOutScreen, { services, user: buildUser({ id: 'user-2' }) });

    expect(await services.tokenStorage.readUnrevokedTokens()).toEqual([]);
    expect(await services.tokenStorage.readToken()).not.toBeNull();
  });
});
