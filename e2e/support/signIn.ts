import { expect } from '@playwright/test';

import { PASSWORD } from './api';
import { getButton, getField, openTab } from './app';

/** Accepts the sheet that asks a visitor to sign in, and signs in as a user of createMember. */
export async function signInFromPrompt(page, { email }) {
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.keyboard.press('Enter');
}

/** Ends on the verify screen. */
export async function signUp(page, email) {
  await openTab(page, 'Account');
  await getButton(page, 'Create an account').click();
  await getField(page, 'Name').fill('Layla');
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();
}
