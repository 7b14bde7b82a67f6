import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import type { Coordinates } from '../../../services/device/geolocation/geolocation';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { computeDistanceKm, computeRegionAround } from '../../common/location/geometry';
import { MiniMap } from '../../common/location/MiniMap';
import { openDirections } from '../../common/location/openDirections';
import { describePeriods } from '../../marketplace/storeDetail/hoursText';
import { WEEKDAYS } from '../../marketplace/stores/openingHours';

type Fields = Schemas['SuggestedFields'];

const MAP_RADIUS_KM = 0.15;

interface FieldText {
  label: string;
  describeValue: (fields: Fields) => string;
}

function listFieldTexts(t: TFunction): FieldText[] {
  const unknownValue = t('suggestions.unknownValue');
  return [
    { label: t('storeForm.phone'), describeValue: ({ phone }) => (phone ? isolateLtr(phone) : unknownValue) },
    { label: t('storeForm.address'), describeValue: ({ address }) => address || unknownValue },
    ...WEEKDAYS.map(weekday => ({
      label: t(`stores.weekdays.${weekday}`),
      describeValue: ({ hours = {} }: Fields) =>
        Object.keys(hours).length > 0 ? describePeriods(t, hours[weekday]).join('\n') : unknownValue,
    })),
  ];
}

function getPosition({ lat = null, lng = null }: Fields): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The values that a suggestion changes, each beside the store's current one. */
export function SuggestedChanges({ suggestion }: { suggestion: Schemas['Suggestion'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const valueStyle = [styles.value, useIsTextLarge() && styles.stackedValue];
  const { formatDistance } = useFormatters();
  const { id, storeName, currentFields, proposedFields } = suggestion;
  const changedFields = listFieldTexts(t).filter(
    ({ describeValue }) => describeValue(currentFields) !== describeValue(proposedFields),
  );
  const currentPosition = getPosition(currentFields);
  const proposedPosition = getPosition(proposedFields);
  const distanceKm = currentPosition && proposedPosition ? computeDistanceKm(currentPosition, proposedPosition) : 0;

  return (
    <>
      {changedFields.map(({ label, describeValue }) => (
        <View key={label} accessible style={styles.change}>
          <Text variant="label">{label}</Text>
          <View style={styles.values}>
            <View style={[valueStyle, styles.currentValue]}>
              <Text variant="caption" color="textSecondary">
                {t('suggestions.received.current')}
              </Text>
              <Text color="textSecondary">{describeValue(currentFields)}</Text>
            </View>
            <View style={[valueStyle, styles.proposedValue]}>
              <Text variant="caption" color="success">
                {t('suggestions.received.proposed')}
              </Text>
              <Text variant="label">{describeValue(proposedFields)}</Text>
            </View>
          </View>
        </View>
      ))}
      {proposedPosition && (
        <MiniMap
          pin={{ id, kind: 'store', label: storeName, ...proposedPosition }}
          region={computeRegionAround(proposedPosition, MAP_RADIUS_KM)}
          onPress={() => openDirections(proposedPosition)}
          style={styles.map}
        />
      )}
      {distanceKm > 0 && <Text>{t('suggestions.received.moved', { distance: formatDistance(distanceKm) })}</Text>}
      {changedFields.length === 0 && !proposedPosition && <Text>{t('errors.suggestion_unchanged')}</Text>}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  change: { gap: spacing.xs },
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  value: {
    flexGrow: 1,
    flexBasis: 140,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  stackedValue: { flexBasis: '100%' },
  currentValue: { backgroundColor: colors.inputBackground },
  proposedValue: { backgroundColor: colors.successContainer },
  map: { height: 140, borderRadius: radii.control },
}));
