import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApiQuery } from '../../../services/api/queries';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/theme';
import { useSearchArea } from '../../common/filters/useSearchArea';
import { StoreCardRow } from '../../marketplace/stores/StoreCardRow';

const MAX_STORE_COUNT = 10;

/** Renders nothing until there are promoted stores nearby. */
export function PromotedStoresSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const area = useSearchArea();
  const input = area && { query: { ...area, promoted: true, limit: MAX_STORE_COUNT } };
  const { data: page } = useApiQuery('/stores', input, { keepsPreviousData: true });

  if (!page?.data.length) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t('home.promotedStores')} onSeeAll={() => navigation.navigate('PromotedStores')} />
      <StoreCardRow stores={page.data} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
