import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useCoinBalance } from './useCoinBalance';

/** Returns how many coins the balance lacks of `requiredBalance`, and goes back once they have been credited. */
export function useRequiredBalance(requiredBalance: number | undefined): number {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const balance = useCoinBalance();
  const missingCoins = requiredBalance === undefined ? 0 : Math.max(requiredBalance - balance, 0);
  const wasInsufficientRef = useRef(false);

  useEffect(() => {
    if (missingCoins > 0) {
      wasInsufficientRef.current = true;
    } else if (wasInsufficientRef.current && isFocused) {
      navigation.goBack();
    }
  }, [missingCoins, isFocused, navigation]);

  return missingCoins;
}
