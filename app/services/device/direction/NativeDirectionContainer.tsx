import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DirectionContainerProps } from './direction';

/** The `direction` style applies at once, whereas I18nManager.forceRTL needs a restart. */
export function NativeDirectionContainer({ direction, isInline, children }: DirectionContainerProps): ReactElement {
  return <View style={[!isInline && styles.container, { direction }]}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
