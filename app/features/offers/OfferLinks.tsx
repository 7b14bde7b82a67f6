import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateText } from '../../i18n/bidi';
import { useFormatters } from '../../i18n/formatters';
import type { Schemas } from '../../services/api/apiTypes';
import { Card, CardSummary } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Photo } from '../../ui/Photo';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';

interface LinkCardProps {
  photoUrl: string | null;
  title: string;
  onPress: () => void;
  children: ReactNode;
}

function LinkCard({ photoUrl, title, onPress, children }: LinkCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Photo url={photoUrl} style={styles.photo} />
      <CardSummary style={styles.summary}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {children}
      </CardSummary>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

/** The links from an offer to its item, with the price before and after the discount, and to its store. */
export function OfferLinks({ offer: { item, store } }: { offer: Schemas['Offer'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();

  return (
    <>
      {item && (
        <LinkCard
          photoUrl={item.thumbnailUrl}
          title={item.title}
          onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
        >
          <View style={styles.prices}>
            <Text variant="subtitle" color="primary">
              {formatPrice(item.discountedPrice ?? item.price, item.currency)}
            </Text>
            {item.discountedPrice !== null && (
              <Text variant="caption" color="textSecondary">
                {t('offers.insteadOf', { price: formatPrice(item.price, item.currency) })}
              </Text>
            )}
          </View>
        </LinkCard>
      )}
      <LinkCard
        photoUrl={store.thumbnailUrl}
        title={store.name}
        onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
      >
        {store.address !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {isolateText(store.address)}
          </Text>
        )}
      </LinkCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  photo: { width: 52, height: 52, borderRadius: radii.control },
  summary: { flex: 1 },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
