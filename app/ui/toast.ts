import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../i18n/errorMessages';

/** A toast appears behind an open Sheet, so a sheet shows its own errors. */
export function showToast(message: string, type: 'success' | 'pending' | 'error' = 'success'): void {
  Toast.show({ type, text1: message });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
