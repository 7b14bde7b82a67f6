import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { EmptyState } from '../../../ui/states/EmptyState';
import { PaginatedList } from '../../../ui/states/PaginatedList';
import { spacing } from '../../../ui/theme';
import { BrowseOffersButton } from '../offers/BrowseOffersButton';
import { SourceCredit } from '../stores/SourceCredit';
import { ClaimRowCard } from './ClaimRowCard';
import { useClaims } from './useClaims';

const STATUSES: Schemas['ClaimStatus'][] = ['active', 'redeemed', 'expired', 'cancelled'];

export function MyClaimsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Schemas['ClaimStatus']>('active');
  const claimsQuery = useClaims(status);
  const statusOptions = STATUSES.map(value => ({ value, label: t(`claims.statuses.${value}`) }));

  return (
    <Screen title={t('claims.title')}>
      <View style={styles.filter}>
        <SegmentedControl options={statusOptions} value={status} onChange={setStatus} />
      </View>
      <PaginatedList
        key={status}
        query={claimsQuery}
        header={<SourceCredit stores={claimsQuery.data?.map(claim => claim.offer.store)} />}
        isCompact={false}
        renderItem={claim => <ClaimRowCard claim={claim} />}
        emptyState={
          <EmptyState
            illustration="ticket"
            title={t(`claims.emptyTitles.${status}`)}
            message={t(`claims.emptyMessages.${status}`)}
          >
            {status === 'active' && <BrowseOffersButton />}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
