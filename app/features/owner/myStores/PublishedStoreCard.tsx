import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/formatters';
import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { MetaRow } from '../../../ui/MetaRow';
import { Photo } from '../../../ui/Photo';
import { PressableScale } from '../../../ui/PressableScale';
import { ShareButton } from '../../../ui/ShareButton';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { RatingLabel } from '../../marketplace/stores/RatingLabel';
import { StoreStatusBadge } from '../storeForm/StoreStatusBadge';
import { NextStepPanel } from './NextStepPanel';
import { PosterButton } from './PosterButton';
import { StoreMenu } from './StoreMenu';
import { StoreShortcutTiles } from './StoreShortcutTiles';
import { TodayCounts } from './TodayCounts';

const MIN_SUMMARY_WIDTH = 140;

export function PublishedStoreCard({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { fontScale } = useWindowDimensions();

  return (
    <Card>
      <Photo url={store.coverUrl} style={styles.cover}>
        <View style={styles.badges}>
          <StoreStatusBadge status={store.status} />
          {store.isPromoted && store.promotedUntil && (
            <Badge
              label={t('myStores.promotedUntil', { date: formatDate(store.promotedUntil, 'd MMMM') })}
              tone="warning"
              icon="lightning-bolt"
            />
          )}
        </View>
        <View style={styles.coverButtons}>
          <PosterButton storeId={store.id} />
          <ShareButton title={store.name} path={`stores/${store.id}`} variant="floating" />
          <StoreMenu store={store} variant="floating" />
        </View>
      </Photo>

      <View style={styles.body}>
        <View style={styles.heading}>
          <PressableScale
            onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
            style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
          >
            <Text variant="title" numberOfLines={2}>
              {store.name}
            </Text>
            <MetaRow>
              <RatingLabel listing={store} />
              {store.address && isolateText(store.address)}
              {store.serviceRadiusKm !== null && t('storeDetail.serviceRadius', { radiusKm: store.serviceRadiusKm })}
            </MetaRow>
          </PressableScale>
          <Button
            label={t('promotions.promote')}
            icon="lightning-bolt"
            size="small"
            onPress={() => navigation.navigate('Promote', { storeId: store.id })}
          />
        </View>
        <NextStepPanel store={store} />
        <TodayCounts storeId={store.id} />
        <StoreShortcutTiles storeId={store.id} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2 },
  badges: {
    position: 'absolute',
    top: spacing.md,
    start: spacing.md,
    end: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  coverButtons: { position: 'absolute', bottom: spacing.md, end: spacing.md, flexDirection: 'row', gap: spacing.sm },
  body: { gap: spacing.md, padding: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  summary: { flexGrow: 1, flexShrink: 1 },
});
