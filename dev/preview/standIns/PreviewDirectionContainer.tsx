import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DirectionContainerProps } from '../../../app/services/device/direction/direction';

export function PreviewDirectionContainer({ direction, isInline, children }: DirectionContainerProps): ReactElement {
  // react-native-web takes the direction from a prop that React Native's types lack.
  const webProps = { dir: direction };

  return (
    <View style={!isInline && styles.container} {...webProps}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
