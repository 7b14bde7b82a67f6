import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApi } from '../../../services/api/apiClient';
import { DuplicateStoreError } from '../../../services/api/apiError';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Divider';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { showErrorToast, showToast } from '../../../ui/toast';
import { DuplicateSheet } from '../storeForm/DuplicateSheet';
import { UnpublishedStoreCard } from './UnpublishedStoreCard';

/** In the form's order. `lat` stands for the pin, which also sets `lng`. */
const REQUIRED_FIELDS = ['photos', 'category', 'lat'] as const;

/** The additional step is the name, which every draft has. */
const STEP_COUNT = REQUIRED_FIELDS.length + 1;

export function DraftStoreCard({ store }: { store: Schemas['Store'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const api = useApi();
  const invalidateQueries = useInvalidateQueries('store');
  const publishMutation = useMutation({
    mutationFn: () => api.post('/stores/{id}/publish', { path: { id: store.id } }),
    onSuccess: async () => {
      await invalidateQueries();
      showToast(t('storeForm.published'));
    },
    onError: error => {
      if (!(error instanceof DuplicateStoreError)) {
        showErrorToast(error);
      }
    },
  });
  const reviewMutation = useMutation({
    mutationFn: () => api.post('/stores/{id}/duplicate-reviews', { path: { id: store.id }, body: {} }),
    onSuccess: async () => {
      await invalidateQueries();
      showToast(t('ownership.sent'));
    },
  });

  const missingFields = REQUIRED_FIELDS.filter(field => store.missingFields.includes(field));
  const [nextField] = missingFields;
  const color = nextField ? 'warning' : 'success';

  return (
    <UnpublishedStoreCard store={store} progress={<StepProgress completedCount={STEP_COUNT - missingFields.length} />}>
      <Divider />
      <View style={[styles.nextStep, !isTextLarge && styles.row]}>
        {!isTextLarge && <Icon name={nextField ? 'information-outline' : 'check-circle-outline'} color={color} />}
        <Text variant="caption" weight="medium" color={color} style={!isTextLarge && styles.nextStepText}>
          {nextField ? t(`myStores.nextSteps.${nextField}`) : t('myStores.readyToPublish')}
        </Text>
        {nextField ? (
          <Button
            label={t('myStores.continueSetup')}
            variant="tonal"
            size="small"
            onPress={() => navigation.navigate('StoreForm', { storeId: store.id })}
          />
        ) : (
          <Button
            label={t('storeForm.publish')}
            size="small"
            isLoading={publishMutation.isPending || reviewMutation.isPending}
            onPress={publishMutation.mutate}
          />
        )}
      </View>
      {publishMutation.error instanceof DuplicateStoreError && (
        <DuplicateSheet
          duplicateStoreId={publishMutation.error.duplicateStoreId}
          refusedStore={store}
          onRequestReview={reviewMutation.mutate}
          onClose={publishMutation.reset}
        />
      )}
    </UnpublishedStoreCard>
  );
}

function StepProgress({ completedCount }: { completedCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.progress}>
      <View style={styles.segments}>
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <View key={index} style={[styles.segment, index < completedCount && styles.completedSegment]} />
        ))}
      </View>
      <Text variant="caption" weight="medium">
        {t('myStores.progress', { count: completedCount, total: STEP_COUNT })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  nextStep: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  nextStepText: { flex: 1 },
  progress: { gap: spacing.xs, marginTop: 'auto', paddingTop: spacing.xs },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.divider },
  completedSegment: { backgroundColor: colors.accent },
}));
