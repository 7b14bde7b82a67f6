import { Children, Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLtr, isolateText } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import { useServices } from '../../../services/services';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import type { IconName } from '../../../ui/Icon';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { formatCoordinates } from '../../common/location/formatCoordinates';
import { useStoreContact } from '../stores/useStoreContact';
import { HoursRow } from './HoursRow';
import { InfoRow } from './InfoRow';
import { ServiceAreaSummary } from './ServiceAreaSummary';
import { StoreMiniMap } from './StoreMiniMap';

interface CopyableRowProps {
  icon: IconName;
  text: string;
  isLeftToRight?: boolean;
}

function CopyableRow({ icon, text, isLeftToRight }: CopyableRowProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  function copyText(): void {
    clipboard.copyText(text);
    showToast(t('storeDetail.copied'));
  }

  return (
    <InfoRow
      icon={icon}
      text={isLeftToRight ? isolateLtr(text) : isolateText(text)}
      actionIcon="content-copy"
      actionHint={t('storeDetail.copyHint')}
      onPress={copyText}
    />
  );
}

/** The map or service area, address, hours and phone number, as far as the store has them. */
export function StoreInfoCard({ store }: { store: Schemas['Store'] }): ReactElement {
  const { location } = useStoreContact(store);
  const { lat, lng, serviceRadiusKm, address, formattedPhone } = store;

  const rows = Children.toArray([
    serviceRadiusKm !== null && lat !== null && lng !== null && (
      <ServiceAreaSummary center={{ lat, lng }} radiusKm={serviceRadiusKm} />
    ),
    address !== '' && <CopyableRow icon="map-marker-outline" text={address} />,
    address === '' && location && (
      <CopyableRow icon="map-marker-outline" text={formatCoordinates(location.position)} isLeftToRight />
    ),
    store.openStatus && <HoursRow store={store} />,
    formattedPhone !== null && <CopyableRow icon="phone-outline" text={formattedPhone} isLeftToRight />,
  ]);

  return (
    <Card>
      {location && <StoreMiniMap name={store.name} position={location.position} onPress={location.showDirections} />}
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.md },
});
