import { expect } from '@playwright/test';

import { PASSWORD } from './api';
import { getButton } from './app';

/** Accepts the sheet that asks a visitor to sign in, and signs in as a user of createMember. */
export async function signInFromPrompt(page, { email }) {
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.keyboard.press('Enter');
}
