import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { PromotedBadge } from '../stores/PromotedBadge';
import { useIsTextLarge } from '../../../ui/fontScale';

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
  const isTextLarge = useIsTextLarge();
  const isStacked = useIsNarrowLayout() && controls !== undefined;

  return (
    <View style={[styles.frame, !isStacked && styles.rowFrame]}>
      <PressableScale
        onPress={() => onPress()}
        style={[styles.summary, isStacked ? styles.stackedSummary : styles.flexible]}
      >
        <View style={styles.flexible}>
          <View style={styles.titleRow}>
            <Text
              variant="label"
              color={item.isAvailable ? 'text' : 'textSecondary'}
              numberOfLines={isTextLarge ? 4 : 2}
            >
              {item.title}
            </Text>
            {item.isPromoted && <PromotedBadge />}
            {item.hiddenReason && <Badge label={t('moderation.hidden')} tone="error" icon="eye-off-outline" />}
            {badge}
          </View>
          {facts}
        </View>
        {trailing}
      </PressableScale>
      {controls && <View style={styles.controls}>{controls}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  rowFrame: { flexDirection: 'row', gap: spacing.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CATALOGUE_ROW_HEIGHT,
    paddingVertical: 6,
  },
  stackedSummary: { minHeight: MIN_TOUCH_TARGET, paddingBottom: 0 },
  flexible: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
}));
