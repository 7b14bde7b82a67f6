import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { spacing } from '../../../ui/theme';
import type { StoreSubmit } from './useStoreSubmit';

export function StoreFormButtons({ savedStore, pendingAction, submitStore }: StoreSubmit): ReactElement {
  const { t } = useTranslation();
  const isSaving = pendingAction === 'save';
  const isPublishing = pendingAction === 'publish' || pendingAction === 'review';

  if (savedStore && (savedStore.status !== 'draft' || !savedStore.allowedActions.includes('publish'))) {
    return (
      <Button
        label={t('storeForm.saveChanges')}
        isLoading={pendingAction !== null}
        onPress={() => submitStore('save')}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        label={t('storeForm.publish')}
        isLoading={isPublishing}
        isDisabled={isSaving}
        onPress={() => submitStore('publish')}
        style={styles.publishButton}
      />
      <Button
        label={t('storeForm.saveDraft')}
        variant="neutral"
        isLoading={isSaving}
        isDisabled={isPublishing}
        onPress={() => submitStore('save')}
        style={styles.saveButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  publishButton: { flexGrow: 8 },
  saveButton: { flexGrow: 1 },
});
