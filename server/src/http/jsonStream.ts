import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';

const STALLED_READER_TIMEOUT_MS = 60_000;
/** Compression takes a thread pool task for each write, so entries are sent in chunks of about this length. */
const CHUNK_LENGTH = 64_000;

/** A JSON value in which an array can be given as an AsyncIterable of its entries. */
export type Streamed<Value> = Value extends (infer Entry)[]
  ? Entry[] | AsyncIterable<Entry>
  : Value extends Record<string, unknown>
    ? { [Key in keyof Value]: Streamed<Value[Key]> }
    : Value;

/** A handler returns one for a body that is too large for memory. The route's schema does not strip its properties. */
export class JsonStream<Value> {
  readonly content: Streamed<Value>;

  constructor(content: Streamed<Value>) {
    this.content = content;
  }
}

function isAsyncIterable(value: unknown): value is AsyncIterable<unknown> {
  return value instanceof Object && Symbol.asyncIterator in value;
}

async function* serializeJson(value: unknown): AsyncGenerator<string> {
  let separator = '';
  if (isAsyncIterable(value)) {
    let chunk = '[';
    for await (const entry of value) {
      chunk += separator + JSON.stringify(entry);
      separator = ',';
      if (chunk.length >= CHUNK_LENGTH) {
        yield chunk;
        chunk = '';
      }
    }
    yield `${chunk}]`;
  } else if (value?.constructor === Object) {
    yield '{';
    for (const [key, property] of Object.entries(value).filter(entry => entry[1] !== undefined)) {
      yield `${separator}${JSON.stringify(key)}:`;
      yield* serializeJson(property);
      separator = ',';
    }
    yield '}';
  } else {
    yield JSON.stringify(value);
  }
}

/** Reads `content` only as fast as the client does. A failure closes the connection, so no partial body looks complete. */
export async function sendChunks(
  request: Request,
  response: Response,
  content: Buffer | AsyncIterable<string>,
): Promise<void> {
  response.setTimeout(STALLED_READER_TIMEOUT_MS);
  try {
    await pipeline(Readable.from(content, { objectMode: false }), response);
  } catch (error) {
    request.log.warn({ err: error }, 'The response stream ended before its last byte');
  }
}

export function sendJsonStream(request: Request, response: Response, content: unknown): Promise<void> {
  return sendChunks(request, response.type('json'), serializeJson(content));
}
