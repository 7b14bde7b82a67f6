import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';
import { findWiderRadius } from '../../common/location/radius';
import { DEFAULT_OFFER_FILTERS, type OfferFiltersProps } from './offerFilters';

export function NoOffersState({ filters, onChange }: OfferFiltersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, category, radiusKm } = filters;
  const isFiltered = type !== 'all' || category !== null;
  const widerRadiusKm = findWiderRadius(radiusKm);

  return (
    <EmptyState
      illustration="gift"
      title={t('offers.emptyTitle')}
      message={t(isFiltered ? 'offers.emptyFilteredMessage' : 'offers.emptyMessage', { radiusKm })}
    >
      {widerRadiusKm !== undefined && (
        <Button
          label={t('discovery.widenRadius', { radiusKm: widerRadiusKm })}
          icon="map-marker-radius-outline"
          onPress={() => onChange({ ...filters, radiusKm: widerRadiusKm })}
        />
      )}
      {isFiltered ? (
        <Button
          label={t('discovery.clearFilters')}
          variant="text"
          onPress={() => onChange({ ...DEFAULT_OFFER_FILTERS, radiusKm })}
        />
      ) : (
        <Button
          label={t('discovery.changeCity')}
          variant="text"
          onPress={() => navigation.navigate('CityPicker', { purpose: 'browse' })}
        />
      )}
    </EmptyState>
  );
}
