import { callApi, createMember, createUniqueEmail, receiveMailedCode } from './support/api';
import { getButton, getField, launchApp, openTab, relaunchApp } from './support/app';
import { signUp } from './support/signIn';
import { expect, test } from './support/test';

async function openAccountAsVisitor(page) {
  await launchApp(page);
  await openTab(page, 'Account');
}

async function signOut(page, session) {
  await launchApp(page, { session });
  await openTab(page, 'Account');
  await getButton(page, 'Sign out').click();
  const revocation = page.waitForResponse('**/auth/logout');
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await revocation;
}

test('a visitor signs up, corrects a mistyped address and verifies it', async ({ page }) => {
  const email = createUniqueEmail();
  await launchApp(page);
  await signUp(page, createUniqueEmail());

  await getButton(page, 'Change e-mail').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Send code')).toBeHidden();
  await getField(page, 'Verification code').fill(await receiveMailedCode(email));

  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
});

test('a member who forgot the password resets it and is signed in', async ({ page }) => {
  const { user } = await createMember('Layla');
  await openAccountAsVisitor(page);
  await getButton(page, 'Sign in').click();
  await getField(page, 'E-mail').fill(user.email);

  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
  await getField(page, 'Reset code').fill(await receiveMailedCode(user.email, 8));
  await getField(page, 'New password').fill('another horse');
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('heading', { name: 'Layla' })).toBeVisible();
});

test('a sign-out revokes the token', async ({ page }) => {
  const session = await createMember();

  await signOut(page, session);

  await expect(callApi('GET', '/me', { session })).rejects.toThrow('401');
});

test('a sign-out persists across a relaunch', async ({ page }) => {
  await signOut(page, await createMember());

  await relaunchApp(page);
  await openTab(page, 'Account');

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a visitor who signs in with Google continues to list a store', async ({ page }) => {
  await openAccountAsVisitor(page);
  await page.getByRole('button', { name: 'Do you own a store?' }).click();
  await getButton(page.getByRole('dialog'), 'Sign in').click();

  await getButton(page, 'Continue with Google').click();
  await getField(page, 'Google account').fill(createUniqueEmail());
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('heading', { name: 'My Stores' })).toBeVisible();
});
