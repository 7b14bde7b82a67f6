import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/formatters';

/** The position of a store with `serviceRadiusKm` is rounded, so its distance is given in whole kilometres. */
export function useFormatStoreDistance(): (distanceKm: number, serviceRadiusKm?: number | null) => string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  return (distanceKm, serviceRadiusKm) =>
    serviceRadiusKm
      ? t('discovery.approximateDistance', { value: Math.max(1, Math.round(distanceKm)) })
      : formatDistance(distanceKm);
}
