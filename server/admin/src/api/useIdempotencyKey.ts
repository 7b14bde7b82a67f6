import { useState } from 'react';

/** One key for the component's lifetime. `crypto.randomUUID` is missing from a page that is served over HTTP. */
export function useIdempotencyKey(): string {
  const [idempotencyKey] = useState(() => crypto.getRandomValues(new Uint32Array(4)).join('-'));
  return idempotencyKey;
}
