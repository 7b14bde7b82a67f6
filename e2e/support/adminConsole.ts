import { TEST_LOGINS, TEST_PASSWORD } from '../../server/dev/testLogins';
import { callApi } from './api';
import { getButton } from './app';
import { API_URL } from './servers';

const ADMIN_CREDENTIALS = { email: TEST_LOGINS.admin.email, password: TEST_PASSWORD };

export function signInAdmin() {
  return callApi('POST', '/auth/login', { body: ADMIN_CREDENTIALS });
}

/** Opens the console in English and submits its sign-in form. */
export async function signInToConsole(page, credentials) {
  await page.goto(`${API_URL}/admin`);
  await getButton(page, 'English').click();
  await submitSignInForm(page, credentials);
}

export async function submitSignInForm(page, { email, password } = ADMIN_CREDENTIALS) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel(/^Password/).fill(password);
  await getButton(page, 'Sign in').click();
}

export async function openSection(page, name) {
  await getButton(page, 'Open menu').click();
  await page.getByRole('navigation').getByRole('link', { name }).click();
  await page.getByRole('heading', { name, level: 1 }).waitFor();
}

export function getRow(page, text) {
  return page.getByRole('listitem').filter({ hasText: text });
}
