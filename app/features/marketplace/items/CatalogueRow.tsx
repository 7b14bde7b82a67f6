import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';
import { Photo } from '../../../ui/Photo';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { PromotedBadge } from '../stores/PromotedBadge';

export const CATALOGUE_ROW_HEIGHT = 58;

interface CatalogueRowProps {
  item: Schemas['Item'];
  badge?: ReactNode;
  /** The line below the title. */
  facts: ReactNode;
  /** At the end of the pressable part. */
  trailing?: ReactNode;
  /** Outside the pressable part, so that screen readers reach them. A narrow layout gives them a line of their own. */
  controls?: ReactNode;
  onPress: () => void;
}

/** A compact row of a store's items, for customers and for the owner. */
export function CatalogueRow({ item, badge, facts, trailing, controls, onPress }: CatalogueRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const hasRoomForPhoto = !controls || isNarrow;

  return (
    <View style={[styles.frame, !isNarrow && styles.wideFrame]}>
      <PressableScale onPress={() => onPress()} style={[styles.summary, !isNarrow && styles.flexible]}>
        <View style={styles.flexible}>
          <View style={styles.titleRow}>
            <Text variant="label" color={item.isAvailable ? 'text' : 'textSecondary'} numberOfLines={2}>
              {item.title}
            </Text>
            {item.isPromoted && <PromotedBadge />}
            {item.isAvailable ? badge : <Badge label={t('items.unavailable')} icon="cancel" />}
          </View>
          {facts}
        </View>
        {item.thumbnailUrl !== null && hasRoomForPhoto && (
          <Photo url={item.thumbnailUrl} placeholderIcon="shopping-outline" style={styles.photo} />
        )}
        {trailing}
      </PressableScale>
      {controls && <View style={styles.controls}>{controls}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  wideFrame: { flexDirection: 'row', gap: spacing.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CATALOGUE_ROW_HEIGHT,
    paddingVertical: 6,
  },
  flexible: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  photo: { width: 44, height: 44, borderRadius: radii.control },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
}));
