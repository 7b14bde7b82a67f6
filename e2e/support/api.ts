// Builds a test's own data through the public API.
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { API_URL } from './servers';

export const PHOTO_PATH = path.join(__dirname, 'storefront.jpg');
export const PASSWORD = 'correct horse';

/** Far from the demo stores and the preview's position, so that a test's store is in no other test's lists. */
const REMOTE_POSITION = { lat: 54.09, lng: 12.14 };

export async function callApi(method, apiPath, { session, body, headers } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(API_URL + apiPath, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(session && { Authorization: `Bearer ${session.token}` }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok) {
    throw new Error(`${method} ${apiPath} responded with ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

export function createUniqueName(prefix) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export function createUniqueEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Waits for a mail to `email` that holds a code of `digitCount` digits, and returns the newest such code. */
export async function receiveMailedCode(email, digitCount = 6) {
  async function findCode() {
    const { data: mails } = await callApi('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
    return mails.map(mail => /^\d{6,}$/m.exec(mail.text)?.[0]).find(code => code?.length === digitCount);
  }

  await expect.poll(findCode).toBeDefined();
  return findCode();
}

/** Returns an address in a random /64 of the IPv6 documentation range. Rate limits count each /64 as one client. */
function createUniqueIpAddress() {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
}

/** Returns the session of a new, verified member. */
export async function createMember(displayName = 'Reem') {
  const email = createUniqueEmail();
  const session = await callApi('POST', '/auth/signup', {
    body: { email, password: PASSWORD, displayName, language: 'en' },
    headers: { 'X-Forwarded-For': createUniqueIpAddress() },
  });
  const user = await callApi('POST', '/auth/verify', { session, body: { code: await receiveMailedCode(email) } });
  return { token: session.token, user };
}

export async function uploadPhoto(session) {
  const body = new FormData();
  body.append('file', new Blob([readFileSync(PHOTO_PATH)]), 'storefront.jpg');
  const { url } = await callApi('POST', '/media', { session, body });
  return url;
}

export async function createPublishedStore(session, fields = {}) {
  const body = {
    name: createUniqueName('Store'),
    category: 'restaurant',
    ...REMOTE_POSITION,
    photos: [await uploadPhoto(session)],
    ...fields,
  };
  const draft = await callApi('POST', '/stores', { session, body });
  return callApi('POST', `/stores/${draft.id}/publish`, { session });
}

export function rateStore(session, store, stars, text) {
  return callApi('POST', '/ratings', { session, body: { targetType: 'store', targetId: store.id, stars, text } });
}

/** The offer is free, and active unless `fields` changes its dates. */
export function createOffer(session, store, fields) {
  const body = { discountType: 'free', startsAt: '2020-01-01', endsAt: '2100-01-01', ...fields };
  return callApi('POST', `/stores/${store.id}/offers`, { session, body });
}

export async function addStaffMember(ownerSession, store, memberSession, role) {
  const invitation = await callApi('POST', `/stores/${store.id}/staff-invitations`, {
    session: ownerSession,
    body: { email: memberSession.user.email, role },
  });
  await callApi('POST', `/staff-invitations/${invitation.id}/accept`, { session: memberSession });
}
