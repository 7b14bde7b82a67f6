import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import { useApiQuery } from '../../../services/api/queries';
import { Card } from '../../../ui/Card';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { ListingPhoto } from '../../common/categories/ListingPhoto';
import { RedeemButton } from '../../marketplace/claims/RedeemButton';
import { MembershipMenu } from '../staff/MembershipMenu';
import { RoleBadge } from '../staff/RoleBadge';
import { StoreStatusBadge } from '../storeForm/StoreStatusBadge';
import { NextStepPanel } from './NextStepPanel';
import { StoreShortcutTiles } from './StoreShortcutTiles';
import { TodayCounts } from './TodayCounts';

function ManagedStoreNextStep({ storeId }: { storeId: string }): ReactElement | null {
  const { data: store } = useApiQuery('/stores/{id}', { path: { id: storeId } });

  return store?.status === 'published' ? <NextStepPanel store={store} /> : null;
}

function MembershipActions({ store }: Pick<Schemas['StaffMembership'], 'store'>): ReactElement {
  const { t } = useTranslation();

  if (store.allowedActions.includes('edit')) {
    return (
      <>
        <ManagedStoreNextStep storeId={store.id} />
        <TodayCounts storeId={store.id} />
        <StoreShortcutTiles storeId={store.id} />
      </>
    );
  }
  if (store.allowedActions.includes('redeem')) {
    return <RedeemButton storeId={store.id} />;
  }
  return <Notice message={t('staff.storeUnavailable')} />;
}

/** A store at which the member is staff. */
export function MembershipCard({ membership }: { membership: Schemas['StaffMembership'] }): ReactElement {
  const isTextLarge = useIsTextLarge();
  const { role, store } = membership;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!isTextLarge && <ListingPhoto url={store.thumbnailUrl} category={store.category} size={72} />}
        <View accessible style={styles.details}>
          <Text variant="subtitle" numberOfLines={2}>
            {store.name}
          </Text>
          {store.address !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {isolateText(store.address)}
            </Text>
          )}
          <View style={styles.badges}>
            <RoleBadge role={role} />
            {store.status !== 'published' && <StoreStatusBadge status={store.status} />}
          </View>
        </View>
        <View style={styles.menu}>
          <MembershipMenu membership={membership} />
        </View>
      </View>
      <MembershipActions store={store} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
  menu: { marginTop: -spacing.sm, marginHorizontal: -spacing.md },
});
