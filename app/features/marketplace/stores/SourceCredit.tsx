import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { LIMITED_FONT_SCALE } from '../../../ui/fontScale';

/** The ODbL requires it wherever a listing from OpenStreetMap is shown. It is the same in every language. */
export const OPENSTREETMAP_CREDIT = isolateLtr('© OpenStreetMap contributors');

interface SourceCreditProps {
  stores: { source: Schemas['StoreSource'] }[] | undefined;
  /** False inside a container that has its own horizontal padding. */
  hasGutter?: boolean;
}

export function hasOpenStreetMapStore(stores: SourceCreditProps['stores'] = []): boolean {
  return stores.some(store => store.source === 'openstreetmap');
}

/** Renders nothing unless one of `stores` is from OpenStreetMap. */
export function SourceCredit({ stores, hasGutter = true }: SourceCreditProps): ReactElement | null {
  if (!hasOpenStreetMapStore(stores)) {
    return null;
  }
  return (
    <Text
      variant="labelSmall"
      weight="regular"
      color="textSecondary"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      style={[styles.credit, hasGutter && styles.gutter]}
    >
      {OPENSTREETMAP_CREDIT}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: { alignSelf: 'flex-end' },
  gutter: { paddingHorizontal: spacing.lg },
});
