import { useQueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { buildUser } from '../../../../test/fixtures/users';
import { advanceTime } from '../../../../test/launch';
import { listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { useAppStore } from '../../../state/hooks';
import cities from '../../common/location/cities.json';
import { updatePreferences } from '../../common/session/preferencesSlice';
import { startSession } from '../../common/session/sessionSlices';
import { useCurrentUserRefresh } from '../../common/session/useCurrentUserRefresh';
import { useProfileSync } from './useProfileSync';

const [BERLIN, MUNICH] = ['Berlin', 'Munich'].map(name => cities.find(city => city.en === name));

function toProfileCity({ en, lat, lng }) {
  return { city: en, lat, lng };
}

/** Signs in against a server that stores `profile`. */
async function signIn({ profile, visitorChanges = {}, ...launchOptions }) {
  const server = { profile: buildUser(profile), acceptsWrites: true };
  mockApi.onGet('/me').reply(() => [200, server.profile]);
  mockApi
    .onPatch('/me')
    .reply(({ data }) => (server.acceptsWrites ? [200, Object.assign(server.profile, JSON.parse(data))] : [503]));

  const onRender = jest.fn();
  function SyncEffects() {
    useCurrentUserRefresh();
    useProfileSync();
    onRender(useAppStore(), useQueryClient());
    return null;
  }
  await renderScreen(SyncEffects, launchOptions);
  const [store, queryClient] = onRender.mock.lastCall;

  async function runAndSettle(action) {
    act(() => {
      action();
    });
    await advanceTime();
    await advanceTime();
  }
  await runAndSettle(() => store.dispatch(updatePreferences(visitorChanges)));
  await runAndSettle(() => store.dispatch(startSession({ token: 'token-1', user: { ...server.profile } })));

  return {
    server,
    getPreferences: () => store.getState().preferences,
    changePreferences: changes => runAndSettle(() => store.dispatch(updatePreferences(changes))),
    reloadProfile: () => runAndSettle(() => queryClient.invalidateQueries()),
  };
}

describe('useProfileSync at a sign-in', () => {
  it('sends nothing when the profile already matches', async () => {
    await signIn({});

    expect(mockApi.history.patch).toEqual([]);
  });

  it("adopts the profile's language", async () => {
    const { getPreferences } = await signIn({ preferences: { language: 'ar' }, profile: { language: 'en' } });

    expect(getPreferences().language).toBe('en');
  });

  it("does not send the visitor's language or city", async () => {
    await signIn({ visitorChanges: { language: 'ar', cityId: MUNICH.id } });

    expect(mockApi.history.patch).toEqual([]);
  });

  it("adopts the profile's city over the visitor's", async () => {
    const { getPreferences } = await signIn({ preferences: { cityId: MUNICH.id }, profile: toProfileCity(BERLIN) });

    expect(getPreferences().cityId).toBe(BERLIN.id);
    expect(mockApi.history.patch).toEqual([]);
  });

  it('saves the flags that the device has set', async () => {
    const { server } = await signIn({ profile: { tutorialSeen: false, locationAsked: false } });

    expect(server.profile).toMatchObject({ tutorialSeen: true, locationAsked: true });
  });

  it("adopts another device's tutorialSeen but not its locationAsked", async () => {
    const unansweredPermissions = { requestPermission: () => new Promise(() => {}) };

    const { getPreferences } = await signIn({
      preferences: { tutorialSeen: false, locationAsked: false },
      services: { permissions: unansweredPermissions },
    });

    expect(getPreferences()).toMatchObject({ tutorialSeen: true, locationAsked: false });
  });
});

describe('useProfileSync during a session', () => {
  it('saves a newly chosen city', async () => {
    const { server, changePreferences } = await signIn({ profile: toProfileCity(BERLIN) });

    await changePreferences({ cityId: MUNICH.id });

    expect(server.profile.city).toBe('Munich');
  });

  it('adopts a city that another device saved', async () => {
    const { server, getPreferences, reloadProfile } = await signIn({ profile: toProfileCity(BERLIN) });

    Object.assign(server.profile, toProfileCity(MUNICH));
    await reloadProfile();

    expect(getPreferences().cityId).toBe(MUNICH.id);
  });

  it('sends only the field that changed', async () => {
    const { server, changePreferences } = await signIn({ profile: toProfileCity(BERLIN) });
    Object.assign(server.profile, toProfileCity(MUNICH));

    await changePreferences({ language: 'ar' });

    expect(listRequestBodies('patch', '/me')).toEqual([{ language: 'ar' }]);
  });

  it('neither adopts nor reverts a language that another device saved', async () => {
    const { server, getPreferences, reloadProfile } = await signIn({});

    server.profile.language = 'ar';
    await reloadProfile();

    expect([getPreferences().language, server.profile.language]).toEqual(['en', 'ar']);
  });

  it('does not repeat a failed save by itself', async () => {
    const { server, changePreferences } = await signIn({});
    server.acceptsWrites = false;

    await changePreferences({ cityId: MUNICH.id });
    await advanceTime(60_000);

    expect(mockApi.history.patch).toHaveLength(1);
  });

  it('repeats a failed save after the next reload', async () => {
    const { server, changePreferences, reloadProfile } = await signIn({ profile: toProfileCity(BERLIN) });
    server.acceptsWrites = false;
    await changePreferences({ cityId: MUNICH.id });

    server.acceptsWrites = true;
    await reloadProfile();

    expect(server.profile.city).toBe('Munich');
  });
});
