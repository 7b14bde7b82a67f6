import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../../i18n/language';
import { useSearchOrigin } from './useSearchOrigin';

/** The name of the search origin, or the invitation to choose a city while there is none. */
export function useOriginName(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const origin = useSearchOrigin();

  if (!origin) {
    return t('location.chooseCity');
  }
  if (origin.source === 'mapArea') {
    return t('location.mapArea');
  }
  return origin.city?.[language] ?? t('location.myLocation');
}
