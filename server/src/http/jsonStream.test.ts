import express from 'express';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startHttpServer } from '../server.ts';
import { sendJsonStream } from './jsonStream.ts';

async function fetchStream(content) {
  const app = express().use((_request, response) => sendJsonStream({ log: { warn: vi.fn() } }, response, content));
  const { url, stopServer } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  onTestFinished(() => stopServer());
  return fetch(url);
}

async function* streamEntries(entries) {
  yield* entries;
}

describe('sendJsonStream', () => {
  it('sends the same text as JSON.stringify', async () => {
    const entries = [{ title: '"كبة"\n' }, { title: null }];
    const fields = { date: new Date(0), absent: undefined, unset: null, list: [1, 2] };

    const response = await fetchStream({
      ...fields,
      records: { full: streamEntries(entries), empty: streamEntries([]) },
    });

    expect(await response.text()).toBe(JSON.stringify({ ...fields, records: { full: entries, empty: [] } }));
  });

  it('closes the connection when a list fails', async () => {
    async function* failAfterFirstEntry() {
      yield 1;
      throw new Error('The second batch failed');
    }

    const body = fetchStream(failAfterFirstEntry()).then(response => response.text());

    await expect(body).rejects.toThrow(TypeError);
  });

  it('stops reading an endless list when the client disconnects', async () => {
    const onClose = vi.fn();
    async function* streamEndlessly() {
      try {
        while (true) {
          yield 'x'.repeat(1000);
        }
      } finally {
        onClose();
      }
    }
    const response = await fetchStream(streamEndlessly());

    await response.body.cancel();

    await expect.poll(() => onClose.mock.calls).toHaveLength(1);
  });
});
