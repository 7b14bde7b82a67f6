import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';
import { openDirections } from '../../common/location/openDirections';
import { useFormatStoreDistance } from './useFormatStoreDistance';
import { useRecordVisit } from './useRecordVisit';

export const ROW_BUTTON_SIZE = 36;

interface StoreDistanceProps {
  store: Schemas['StoreSummary'];
  distanceKm: number | undefined;
  /** Replaces the directions button. */
  button?: ReactNode;
}

/** The end of a store's row: the distance below a directions button, which a service-area store does not have. */
export function StoreDistance({ store, distanceKm, button }: StoreDistanceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const recordVisit = useRecordVisit();
  const formatStoreDistance = useFormatStoreDistance();

  function openStoreDirections(): void {
    recordVisit(store.id, 'directions');
    openDirections(store);
  }

  const defaultButton = store.serviceRadiusKm ? (
    <Icon name="home-circle-outline" size={26} color="textSecondary" />
  ) : (
    <IconButton
      icon="directions"
      label={t('common.directions')}
      color="primary"
      size={ROW_BUTTON_SIZE}
      onPress={openStoreDirections}
      style={styles.directionsButton}
    />
  );

  return (
    <View style={styles.column}>
      {button ?? defaultButton}
      {distanceKm !== undefined && (
        <Text variant="caption" color="textSecondary">
          {formatStoreDistance(distanceKm, store.serviceRadiusKm)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // A touch target does not extend past its parent, so the padding leaves room for the button's hitSlop.
  column: { alignItems: 'center', gap: 2, minWidth: MIN_TOUCH_TARGET, paddingVertical: spacing.xs },
  directionsButton: { backgroundColor: colors.primaryContainer },
}));
