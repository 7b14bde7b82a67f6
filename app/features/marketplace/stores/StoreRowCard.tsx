import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { CardSummary } from '../../../ui/Card';
import { LimitedFontScale } from '../../../ui/fontScale';
import { MetaRow } from '../../../ui/MetaRow';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, spacing } from '../../../ui/theme';
import { useIsNarrowLayout, useIsExtraNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { ListingPhoto } from '../../common/categories/ListingPhoto';
import { OpenStatusLabel } from './OpenStatusLabel';
import { RatingLabel } from './RatingLabel';
import { StoreBadges } from './StoreBadges';
import { StoreDistance } from './StoreDistance';
import { describeStoreKind } from './storeKind';

export function useStorePhotoSize(): number {
  return useIsNarrowLayout() ? 56 : 68;
}

interface StoreRowCardProps {
  store: Schemas['StoreSummary'] & { distanceKm?: number };
  /** Replaces the `StoreDistance`. */
  trailing?: ReactNode;
  footer?: ReactNode;
  /** Called in addition to opening the store. */
  onOpen?: () => void;
}

/** A store in a vertical list. It has its own divider, so the list needs no gap. */
export function StoreRowCard({ store, trailing, footer, onOpen }: StoreRowCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const photoSize = useStorePhotoSize();
  const hasPhoto = !useIsExtraNarrowLayout();

  function openStore(): void {
    onOpen?.();
    navigation.navigate('StoreDetail', { storeId: store.id });
  }

  // Screen readers cannot reach a button inside an accessible element, so only the summary is one.
  return (
    <PressableScale accessible={false} role="none" onPress={openStore} style={styles.container}>
      <View style={styles.row}>
        {hasPhoto && (
          <ListingPhoto url={store.thumbnailUrl} category={store.category} size={photoSize} style={styles.photo} />
        )}
        <CardSummary style={styles.summary}>
          <View style={styles.titleRow}>
            <Text variant="subtitle" numberOfLines={2} style={styles.name}>
              {store.name}
            </Text>
            {store.ratingCount > 0 && <RatingLabel listing={store} />}
          </View>
          <MetaRow>
            {describeStoreKind(t, store)}
            {store.openStatus && <OpenStatusLabel openStatus={store.openStatus} />}
          </MetaRow>
          <StoreBadges store={store} />
        </CardSummary>
        <LimitedFontScale>{trailing ?? <StoreDistance store={store} distanceKm={store.distanceKm} />}</LimitedFontScale>
      </View>
      {footer && <View style={hasPhoto && { marginStart: photoSize + spacing.md }}>{footer}</View>}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: 6, paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  photo: { marginEnd: spacing.sm },
  summary: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
}));
