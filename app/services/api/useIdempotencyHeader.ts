import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

/** Constant while the component is mounted, so that a form's retry after a lost response creates nothing twice. */
export function useIdempotencyHeader(): { 'idempotency-key': string } {
  const [idempotencyKey] = useState(nanoid);
  return { 'idempotency-key': idempotencyKey };
}
