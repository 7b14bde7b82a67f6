import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useLanguage } from '../../../i18n/language';
import { useServices } from '../../../services/services';
import { IconButton } from '../../../ui/IconButton';
import { showErrorToast } from '../../../ui/toast';

/** Opens the poster in the browser, which prints it, saves it as a PDF and shares it. */
export function PosterButton({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const language = useLanguage();

  return (
    <IconButton
      icon="qrcode"
      label={t('myStores.printPoster')}
      variant="floating"
      onPress={() => Linking.openURL(`${apiUrl}/poster/${storeId}?lang=${language}`).catch(showErrorToast)}
    />
  );
}
