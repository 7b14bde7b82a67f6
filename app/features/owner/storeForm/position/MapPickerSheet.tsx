import { type ComponentType, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Coordinates } from '../../../../services/device/geolocation/geolocation';
import type { MapHandle, MapViewProps } from '../../../../services/device/map/map';
import { Button } from '../../../../ui/Button';
import { LimitedFontScale, useIsTextLarge } from '../../../../ui/fontScale';
import { Sheet } from '../../../../ui/sheets/Sheet';
import { Text } from '../../../../ui/Text';
import { radii, shadows, spacing } from '../../../../ui/theme';
import { LocateButton } from './LocateButton';
import { MapLinkField } from './MapLinkField';
import { computeStreetRegion, usePinMapProps } from './usePinMapProps';

const MAP_HEIGHT_RATIOS = { regularText: 0.48, largeText: 0.4 };

interface MapPickerSheetProps {
  MapView: ComponentType<MapViewProps>;
  isApproximate?: boolean;
  initialPosition: Coordinates | null;
  onConfirm: (position: Coordinates) => void;
  onClose: () => void;
}

export function MapPickerSheet({
  MapView,
  isApproximate,
  initialPosition,
  onConfirm,
  onClose,
}: MapPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const [position, setPosition] = useState(initialPosition);
  const [isPasting, setIsPasting] = useState(false);
  const mapProps = usePinMapProps(position, setPosition);
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIOS[useIsTextLarge() ? 'largeText' : 'regularText'];

  function moveToDevice(devicePosition: Coordinates): void {
    setPosition(devicePosition);
    mapRef.current?.animateToRegion(computeStreetRegion(devicePosition));
  }

  function showOnMap(pastedPosition: Coordinates): void {
    setPosition(pastedPosition);
    setIsPasting(false);
  }

  // The field replaces the map, because both do not fit above the keyboard.
  if (isPasting) {
    return (
      <Sheet isVisible title={t('storeForm.position.label')} onClose={onClose}>
        <MapLinkField submitLabel={t('storeForm.position.showOnMap')} onParsed={showOnMap} />
        <Button label={t('storeForm.position.backToMap')} variant="text" onPress={() => setIsPasting(false)} />
      </Sheet>
    );
  }

  // The footer is outside the sheet's scroll view, which would otherwise compete with the map for vertical drags.
  const footer = (
    <>
      <View style={[styles.map, { height: mapHeight }]}>
        <MapView ref={mapRef} {...mapProps} onPress={setPosition} />
        <View style={styles.mapOverlay}>
          <LimitedFontScale>
            <LocateButton onLocated={moveToDevice} style={styles.locateButton} />
          </LimitedFontScale>
        </View>
      </View>
      <Button
        label={t('storeForm.position.confirm')}
        isDisabled={!position}
        onPress={() => position && onConfirm(position)}
      />
    </>
  );

  return (
    <Sheet isVisible title={t('storeForm.position.label')} footer={footer} onClose={onClose}>
      {/* At full scale, the instructions would push the button behind the map. */}
      <LimitedFontScale>
        <Text color="textSecondary">
          {t(isApproximate ? 'storeForm.position.areaInstructions' : 'storeForm.position.instructions')}
        </Text>
        <Button
          label={t('storeForm.position.pasteLink')}
          icon="link-variant"
          variant="neutral"
          size="small"
          onPress={() => setIsPasting(true)}
        />
      </LimitedFontScale>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radii.card },
  mapOverlay: { gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
  locateButton: { alignSelf: 'flex-end', borderRadius: radii.pill, boxShadow: shadows.floating },
});
