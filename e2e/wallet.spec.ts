import { callApi, createMember } from './support/api';
import { getButton, launchApp, openTab, relaunchApp } from './support/app';
import { dropNextResponse } from './support/network';
import { API_URL } from './support/servers';
import { expect, test } from './support/test';
import { buyCoins } from './support/wallet';

async function openWallet(page) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name: /^Wallet/ }).click();
}

async function openPaymentSheet(page, session) {
  await launchApp(page, { session });
  await openWallet(page);
  await page.getByRole('radio', { name: '100 coins for €4.99' }).click();
  await getButton(page, 'Buy 100 coins for €4.99').click();
  await expect(getButton(page, 'Pay')).toBeVisible();
}

async function relaunchUntilReceiptIsSent(page) {
  const receiptResponse = page.waitForResponse(`${API_URL}/wallet/purchases`);
  await relaunchApp(page);
  await receiptResponse;
}

async function expectSingleCredit(page, session) {
  await openWallet(page);
  await expect(page.getByLabel('Your balance: 100 coins')).toBeVisible();
  await expect(page.getByText('waiting for confirmation')).toBeHidden();
  const { data: transactions } = await callApi('GET', '/wallet/transactions', { session });
  expect(transactions).toMatchObject([{ status: 'completed', coins: 100 }]);
}

test('acceptance check 6: a cancelled payment is failed and leaves the balance unchanged', async ({ page }) => {
  const session = await createMember();
  await buyCoins(session, 'coins_500');
  await openPaymentSheet(page, session);

  await getButton(page, 'Cancel').click();

  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Your balance: 500 coins')).toBeVisible();
});

test('a payment made while the server is unreachable survives a relaunch and is credited once', async ({ page }) => {
  const session = await createMember();
  await openPaymentSheet(page, session);
  await page.route(`${API_URL}/**`, route => route.abort());
  await getButton(page, 'Pay').click();
  await expect(page.getByText('waiting for confirmation')).toBeVisible();
  await relaunchApp(page);
  await openWallet(page);
  await expect(page.getByText('waiting for confirmation')).toBeVisible();

  await page.unrouteAll();
  await relaunchUntilReceiptIsSent(page);

  await expectSingleCredit(page, session);
});

test('a receipt whose response is lost is sent again and credited once', async ({ page }) => {
  const session = await createMember();
  await openPaymentSheet(page, session);
  await dropNextResponse(page, `${API_URL}/wallet/purchases`);
  await getButton(page, 'Pay').click();
  await expect(page.getByText('waiting for confirmation')).toBeVisible();

  await relaunchUntilReceiptIsSent(page);

  await expectSingleCredit(page, session);
});
