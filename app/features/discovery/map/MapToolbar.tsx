import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/IconButton';
import { spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { OriginChip } from '../../common/location/OriginChip';
import { MapLegend } from './MapLegend';

export function MapToolbar({ onLocate }: { onLocate: () => void }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.originControls]}>
        <IconButton
          icon="crosshairs-gps"
          label={t('map.locate')}
          variant="floating"
          color="location"
          onPress={onLocate}
        />
        <OriginChip />
      </View>
      {!isNarrow && <MapLegend />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  originControls: { flex: 1, alignSelf: 'flex-end' },
});
