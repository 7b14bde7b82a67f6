import { Linking } from 'react-native';

import { useLanguage } from '../../../i18n/language';
import { useServices } from '../../../services/services';
import { showErrorToast } from '../../../ui/toast';

/** Returns the function that opens one of the server's legal pages in the browser, in the app's language. */
export function useOpenLegalPage(): (pageName: 'terms' | 'privacy') => void {
  const { apiUrl } = useServices();
  const language = useLanguage();

  return function openLegalPage(pageName) {
    Linking.openURL(`${apiUrl}/${pageName}?lang=${language}`).catch(showErrorToast);
  };
}
