import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateLtr } from '../../../../i18n/bidi';
import { getErrorMessage } from '../../../../i18n/errorMessages';
import { useApi } from '../../../../services/api/apiClient';
import { ApiError } from '../../../../services/api/apiError';
import type { Coordinates } from '../../../../services/device/geolocation/geolocation';

export const EXAMPLE_COORDINATES = isolateLtr('52.4865,\u00A013.4394');

interface PastedPosition {
  parseText: (text: string) => Promise<void>;
  isPending: boolean;
  failure: { text: string; message: string } | undefined;
}

/** Has the server read a map link or coordinates, with the parser that the console uses. */
export function usePastedPosition(onParsed: (position: Coordinates) => void): PastedPosition {
  const { t } = useTranslation();
  const api = useApi();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<PastedPosition['failure']>();

  function describeError(error: unknown): string {
    return error instanceof ApiError && error.code === 'validation_failed'
      ? t('storeForm.position.coordinatesInvalid', { example: EXAMPLE_COORDINATES })
      : getErrorMessage(error);
  }

  async function parseText(text: string): Promise<void> {
    setIsPending(true);
    await api
      .post('/coordinates/parse', { body: { coordinates: text } })
      .then(onParsed, error => setFailure({ text, message: describeError(error) }));
    setIsPending(false);
  }

  return { parseText, isPending, failure };
}
