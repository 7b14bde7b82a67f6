import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../../navigation/routes';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { RadioGroup } from '../../../ui/RadioGroup';
import { Screen } from '../../../ui/Screen';
import type { SelectOption } from '../../../ui/selection';
import { EmptyState } from '../../../ui/states/EmptyState';
import { QueryView } from '../../../ui/states/QueryView';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { ListingPhoto } from '../../common/categories/ListingPhoto';
import { StoreRowSkeleton } from '../../marketplace/stores/StoreRowSkeleton';
import { useOwnStores } from '../../marketplace/stores/useOwnStores';
import { useStoreName } from '../../marketplace/stores/useStoreName';

function toStoreOption({ id, name, address, thumbnailUrl, category }: Schemas['Store']): SelectOption<string> {
  return {
    value: id,
    label: name,
    // Branches usually share their name.
    description: address,
    leading: <ListingPhoto url={thumbnailUrl} category={category} size={48} />,
  };
}

export function CopyItemsScreen({ route, navigation }: StackScreenProps<'CopyItems'>): ReactElement {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('item');
  const storeName = useStoreName(storeId);
  const storesQuery = useOwnStores();
  const [selectedStoreId, setSelectedStoreId] = useState<string>();
  const options = (storesQuery.data?.data ?? [])
    .filter(store => store.id !== storeId && store.allowedActions.includes('manageItems'))
    .map(toStoreOption);

  const copyMutation = useMutation({
    mutationFn: (targetStoreId: string) =>
      api.post('/stores/{id}/items/copy', { path: { id: storeId }, body: { targetStoreId } }),
    onSuccess({ copiedCount: count }) {
      invalidateQueries();
      showToast(count > 0 ? t('itemManagement.copy.done', { count }) : t('itemManagement.copy.nothingMissing'));
    },
  });

  const copyButton = (
    <Button
      label={t('itemManagement.copy.confirm')}
      icon="content-copy"
      isDisabled={selectedStoreId === undefined}
      isLoading={copyMutation.isPending}
      onPress={() => selectedStoreId && copyMutation.mutate(selectedStoreId, { onSuccess: () => navigation.goBack() })}
    />
  );
  const noBranchState = (
    <EmptyState
      illustration="store"
      title={t('itemManagement.copy.emptyTitle')}
      message={t('itemManagement.copy.emptyMessage')}
    >
      <Button label={t('itemManagement.copy.addBranch')} icon="plus" onPress={() => navigation.navigate('StoreForm')} />
    </EmptyState>
  );
  const branchPicker = (
    <View style={styles.picker}>
      <Text role="heading" variant="subtitle">
        {t('itemManagement.copy.chooseBranch')}
      </Text>
      <RadioGroup<string | undefined> options={options} value={selectedStoreId} onChange={setSelectedStoreId} />
      <Notice tone="neutral" message={t('itemManagement.copy.explanation')} />
    </View>
  );

  return (
    <Screen title={t('itemManagement.copy.title')} subtitle={storeName} footer={options.length > 0 && copyButton}>
      <ScrollView contentContainerStyle={styles.content}>
        <QueryView query={storesQuery} skeleton={<StoreRowSkeleton />}>
          {() => (options.length > 0 ? branchPicker : noBranchState)}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  picker: { gap: spacing.sm, padding: spacing.lg },
});
