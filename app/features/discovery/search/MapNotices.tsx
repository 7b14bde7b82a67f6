import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Notice } from '../../../ui/Notice';
import { spacing } from '../../../ui/theme';

const MAX_WINDOW_HEIGHT_RATIO = 0.18;

interface MapNoticesProps {
  /** The search asked for halal, and the results are stores of unknown status. */
  isHalalUnknown: boolean;
  children: ReactNode;
}

/** The notices above a map of results. They scroll, because together they would displace the map on a small phone. */
export function MapNotices({ isHalalUnknown, children }: MapNoticesProps): ReactElement {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;

  return (
    <ScrollView persistentScrollbar keyboardShouldPersistTaps="handled" style={[styles.notices, { maxHeight }]}>
      {isHalalUnknown && <Notice message={t('search.unknownHalalMessage')} style={styles.notice} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0 },
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
