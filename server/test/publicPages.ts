import { convert } from 'html-to-text';
import supertest from 'supertest';

import { createApp } from '../src/app.ts';
import { visitorApi } from './apiClient.ts';
import { dependencies } from './testServer.ts';

const TEXT_OPTIONS = {
  wordwrap: false,
  selectors: [
    ...['a', 'h1', 'h2', 'span', 'dt', 'dd'].map(selector => ({ selector, format: 'block' })),
    { selector: 'dl', format: 'block' },
    { selector: 'img', format: 'skip' },
  ],
};

/** Returns the visible text of the page at `path` on one line, in English unless `lang` says otherwise. */
export async function fetchPageText(path, lang = 'en') {
  const { text: html } = await visitorApi.get(path).query({ lang }).expect(200);
  return convert(html, TEXT_OPTIONS).replaceAll(/\s+/g, ' ');
}

/** A client of a new instance, with its own rate limits, whose app settings are only `apps`. */
export function createInstanceApi(apps = {}) {
  const settings = { ...dependencies.settings, apps: { androidPackageName: 'com.qareeb.app', ...apps } };
  return supertest(createApp({ ...dependencies, settings }));
}
