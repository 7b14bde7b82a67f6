import { API_URL } from './servers';

const RETURNING_USER_PREFERENCES = {
  language: 'en',
  theme: 'system',
  cityId: null,
  tutorialSeen: true,
  locationAsked: true,
};

async function installApp(page, storageEntries) {
  await page.addInitScript(
    ([apiUrl, entries]) => {
      window.previewApiUrl = apiUrl;
      if (window === window.top && localStorage.length === 0) {
        Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    [API_URL, storageEntries],
  );
}

export async function launchFreshInstall(page) {
  await installApp(page, {});
  await page.goto('/');
}

/** Launches the app in English for a returning user who has granted location. `path` is that of a deep link. */
export async function launchApp(page, { session, preferences, locationPermission = 'granted', path = '/' } = {}) {
  await installApp(page, {
    'state.preferences': JSON.stringify({ ...RETURNING_USER_PREFERENCES, ...preferences }),
    'permission.location': locationPermission,
    ...(session && { 'state.currentUser': JSON.stringify(session.user), 'keychain.token': session.token }),
  });
  await page.goto(path);
}

export async function relaunchApp(page) {
  await page.goto('/');
}

/** Role locators skip the screens that stay mounted behind the current one. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** The signed-in owner must have exactly one store. */
export async function openStoreShortcut(page, shortcutName) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'My stores' }).click();
  await getButton(page, shortcutName).click();
}
