import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLtr, isolateText } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { Icon, type IconName } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useHasElapsed } from '../../../ui/useHasElapsed';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { formatCoordinates } from '../../common/location/formatCoordinates';
import { describeToday } from './hoursText';
import { StoreMiniMap } from './StoreMiniMap';
import { useStoreContact } from './useStoreContact';
import { WeekHours } from './WeekHours';

function CopyableRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color="textSecondary" />
      <Text selectable style={styles.rowText}>
        {text}
      </Text>
    </View>
  );
}

/** The map, address, hours and phone number, as far as the store has them. */
export function StoreInfoCard({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const { location, phone } = useStoreContact(store);
  const isNarrow = useIsNarrowLayout();
  const [isWeekVisible, setIsWeekVisible] = useState(false);
  const isStatusOutdated = useHasElapsed(store.openStatus?.nextChange?.at);
  const today = isStatusOutdated ? undefined : store.openStatus?.today;

  return (
    <Card style={styles.card}>
      <View style={isNarrow ? styles.stackedSummary : styles.summary}>
        {location && (
          <StoreMiniMap
            name={store.name}
            position={location.position}
            isFullWidth={isNarrow}
            onPress={location.showDirections}
          />
        )}
        <View style={!isNarrow && styles.rowsBesideMap}>
          {store.address !== '' && <CopyableRow icon="map-marker-outline" text={isolateText(store.address)} />}
          {store.address === '' && location && (
            <CopyableRow icon="map-marker-outline" text={isolateLtr(formatCoordinates(location.position))} />
          )}
          {store.openStatus && (
            <PressableScale
              aria-expanded={isWeekVisible}
              accessibilityHint={t('storeDetail.hours.expandHint')}
              hitSlop={spacing.sm}
              onPress={() => setIsWeekVisible(!isWeekVisible)}
              style={[styles.row, styles.hoursRow]}
            >
              <Icon name="clock-outline" size={18} color="textSecondary" />
              <Text style={styles.rowText}>{describeToday(t, store.hours, today)}</Text>
              <Icon name={isWeekVisible ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
            </PressableScale>
          )}
          {phone && <CopyableRow icon="phone-outline" text={phone.label} />}
        </View>
      </View>
      {isWeekVisible && (
        <>
          <Divider />
          <WeekHours hours={store.hours} today={today} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedSummary: { gap: spacing.sm },
  rowsBesideMap: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 3 },
  // A later sibling would otherwise take the touches in this row's hitSlop.
  hoursRow: { zIndex: 1 },
  rowText: { flexShrink: 1 },
});
