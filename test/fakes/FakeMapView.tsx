import { useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

/**
 * A map is `getByTestId('map')`. Its `region` prop is the region that it shows, and it accepts the `press` and
 * `regionChange` events. A pin or a cluster is a button named by its label; a pin also accepts `dragEnd`.
 */
export function FakeMapView({ ref, initialRegion, pins, clusters = [], ...mapProps }) {
  const [region, setRegion] = useState(initialRegion);
  useImperativeHandle(ref, () => ({ animateToRegion: setRegion }), []);

  return (
    <View testID="map" region={region} {...mapProps}>
      {[...pins, ...clusters].map(({ id, label, kind = 'cluster', ...markerProps }) => (
        <Pressable key={id} role="button" aria-label={label} testID={`marker-${kind}`} {...markerProps} />
      ))}
    </View>
  );
}
