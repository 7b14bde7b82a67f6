import { useEffect, useEffectEvent } from 'react';

import { useLanguage } from '../../../i18n/language';
import { useApi } from '../../../services/api/apiClient';
import { replaceUnknownValues } from '../../../services/api/unknownValues';
import type { PushListener, PushMessage } from '../../../services/device/push/push';
import { useServices } from '../../../services/services';
import { useAppSelector } from '../../../state/hooks';

const REGISTRATION_RETRY_DELAY_MS = 15_000;

function replaceUnknownKind(message: PushMessage): PushMessage {
  return message.type === 'notification'
    ? { ...message, notification: replaceUnknownValues('Notification', message.notification) }
    : message;
}

/** Registers the device's push token for each session and language, and calls `listener` until the session ends. */
export function usePushMessages(listener: PushListener): void {
  const api = useApi();
  const { push } = useServices();
  const bearerToken = useAppSelector(state => state.bearerToken);
  const language = useLanguage();
  const handleMessage = useEffectEvent(listener);

  useEffect(() => {
    if (!bearerToken) {
      return undefined;
    }

    let hasSessionEnded = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: (() => void) | undefined;

    async function registerToken(): Promise<boolean> {
      try {
        await api.put('/me/push-token', { body: { token: await push.getToken(), language } });
        return true;
      } catch {
        return false;
      }
    }

    async function startListening(): Promise<void> {
      const isRegistered = await registerToken();
      if (hasSessionEnded) {
        return;
      }
      if (isRegistered) {
        unsubscribe = push.onMessage(message => handleMessage(replaceUnknownKind(message)));
      } else {
        retryTimer = setTimeout(startListening, REGISTRATION_RETRY_DELAY_MS);
      }
    }

    startListening();
    return () => {
      hasSessionEnded = true;
      clearTimeout(retryTimer);
      unsubscribe?.();
      push.deleteToken();
    };
  }, [api, bearerToken, language, push]);
}
