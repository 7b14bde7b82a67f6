import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { PatternTile } from '../../common/categories/PatternTile';
import { HiddenNotice } from '../moderation/HiddenNotice';
import { ListingTitle } from '../stores/ListingTitle';
import { OpenStatusLabel } from '../stores/OpenStatusLabel';
import { PromotedBadge } from '../stores/PromotedBadge';
import { StoreFacts } from '../stores/StoreFacts';
import { useMeasureDistance } from '../stores/useMeasureDistance';
import { useIsTextLarge } from '../../../ui/fontScale';

const TILE_SIZE = 68;

/** The title of a store without a photo, below a tile that overlaps the pattern header. */
function CenteredTitle({ store }: { store: Schemas['Store'] }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.centeredTitle}>
      <View style={styles.tileFrame}>
        <PatternTile category={store.category ?? 'other'} size={TILE_SIZE} />
      </View>
      <Text role="heading" variant="headline" isCentered>
        {store.name}
      </Text>
      {store.isPromoted && <PromotedBadge />}
    </View>
  );
}

export function StoreHeading({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const measureDistance = useMeasureDistance();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const hasPhotos = store.photos.length > 0;
  // With smaller text, the facts and the status each fit on one line, which their parent centres.
  const centersLines = !hasPhotos && isTextLarge;

  return (
    <>
      {hasPhotos ? (
        <ListingTitle title={store.name} isPromoted={store.isPromoted} isHeading />
      ) : (
        <CenteredTitle store={store} />
      )}
      <View style={[styles.facts, !hasPhotos && styles.centeredFacts]}>
        <StoreFacts store={store} distanceKm={measureDistance(store)} isCentered={centersLines} />
        <OpenStatusLabel openStatus={store.openStatus} isCentered={centersLines} />
      </View>
      {store.status === 'draft' && (
        <Notice icon="eye-off-outline" message={t('storeDetail.draftNotice')} style={styles.notice} />
      )}
      {store.status === 'hidden' && (
        <HiddenNotice subjectType="store" subject={store} title={store.name} store={store} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  centeredTitle: { alignItems: 'center', gap: spacing.xs },
  tileFrame: {
    marginTop: -(TILE_SIZE / 2 + spacing.lg),
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  centeredFacts: { justifyContent: 'center' },
  notice: { marginTop: spacing.xs },
}));
