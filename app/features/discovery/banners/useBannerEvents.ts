import { useIsFocused } from '@react-navigation/native';
import { type ComponentRef, type RefObject, useCallback, useEffect, useRef } from 'react';
import { AppState, Dimensions, Keyboard, type View } from 'react-native';

import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useServices } from '../../../services/services';

const SAMPLE_INTERVAL_MS = 500;
/** Three consecutive samples span one second. */
const MIN_VISIBLE_SAMPLE_COUNT = 3;

/** Returns the function that reports an event. It resolves to false on a failure, which the user is not shown. */
export function useRecordBannerEvent(): (bannerId: string, kind: Schemas['BannerEventKind']) => Promise<boolean> {
  const api = useApi();
  const { deviceId } = useServices();

  return useCallback(
    (bannerId, kind) =>
      deviceId
        .getDeviceId()
        .then(id => api.post('/banners/{id}/events', { path: { id: bannerId }, body: { deviceId: id, kind } }))
        .then(() => true)
        .catch(() => false),
    [api, deviceId],
  );
}

function isOnScreen(windowY: number): boolean {
  const keyboardTop = Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined;
  const visibleHeight = keyboardTop ?? Dimensions.get('window').height;
  return AppState.currentState !== 'background' && windowY > 0 && windowY < visibleHeight;
}

/**
 * Reports a view once the centre of the returned ref's view has been on screen for a second.
 * The view is measured, because a list mounts its rows before they are scrolled into sight.
 */
export function useBannerViewTracking(bannerId: string | undefined): RefObject<ComponentRef<typeof View> | null> {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const reportDatesRef = useRef(new Map<string, string>());
  const recordEvent = useRecordBannerEvent();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!bannerId || !isFocused) {
      return undefined;
    }
    const reportDates = reportDatesRef.current;
    let visibleSampleCount = 0;

    const intervalId = setInterval(() => {
      const utcDate = new Date().toISOString().slice(0, 'YYYY-MM-DD'.length);
      if (reportDates.get(bannerId) === utcDate) {
        visibleSampleCount = 0;
        return;
      }
      viewRef.current?.measureInWindow(async (_x, y, _width, height) => {
        visibleSampleCount = isOnScreen(y + height / 2) ? visibleSampleCount + 1 : 0;
        if (visibleSampleCount === MIN_VISIBLE_SAMPLE_COUNT && (await recordEvent(bannerId, 'view'))) {
          reportDates.set(bannerId, utcDate);
        }
      });
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [bannerId, isFocused, recordEvent]);

  return viewRef;
}
