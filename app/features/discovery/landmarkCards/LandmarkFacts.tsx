import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/formatters';
import { type Language, useLanguage } from '../../../i18n/language';
import type { Schemas } from '../../../services/api/apiTypes';
import { Icon } from '../../../ui/Icon';
import { MetaRow } from '../../../ui/MetaRow';
import { findNearestCity } from '../../common/location/cityLookup';
import countries from '../../common/location/countries.json';
import { useMeasureDistance } from '../../marketplace/stores/useMeasureDistance';

const COUNTRY_NAMES: Partial<Record<string, Record<Language, string>>> = countries;

/** The distance from the search origin, and the city or else the country. */
export function LandmarkFacts({
  landmark,
}: {
  landmark: Pick<Schemas['Landmark'], 'lat' | 'lng' | 'country'>;
}): ReactElement {
  const language = useLanguage();
  const { formatDistance } = useFormatters();
  const measureDistance = useMeasureDistance();
  const distanceKm = measureDistance(landmark);
  const areaNames = useMemo(() => findNearestCity(landmark) ?? COUNTRY_NAMES[landmark.country], [landmark]);

  return (
    <View style={styles.row}>
      <Icon name="bank" size={15} color="landmark" />
      <MetaRow>
        {distanceKm !== undefined && formatDistance(distanceKm)}
        {areaNames?.[language]}
      </MetaRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
