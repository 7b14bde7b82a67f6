import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppSelector } from '../../../state/hooks';
import { useSearchOrigin } from './useSearchOrigin';

/** Opens the city picker when locating ends without an origin. It does so once, so that the user can close it. */
export function useMissingOriginPrompt(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isLocating = useAppSelector(state => state.location.device.status === 'locating');
  const isOriginMissing = useSearchOrigin() === null && !isLocating;
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (isOriginMissing && isFocused && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      navigation.navigate('CityPicker', { purpose: 'browse' });
    }
  }, [navigation, isOriginMissing, isFocused]);
}
