import { type ReactElement, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { FormErrorNotice } from '../../../ui/forms/FormErrorNotice';
import { FormExitGuard } from '../../../ui/forms/FormExitGuard';
import { FormScreen } from '../../../ui/forms/FormScreen';
import { spacing } from '../../../ui/theme';
import { useFormDraft } from '../../common/session/useFormDraft';
import { HiddenNotice } from '../../marketplace/moderation/HiddenNotice';
import { DuplicateSheet } from './DuplicateSheet';
import { StoreFields } from './StoreFields';
import { StoreFormButtons } from './StoreFormButtons';
import { toStoreFormValues } from './storeFormValues';
import { StoreStatusBadge } from './StoreStatusBadge';
import { useScrollToFirstError } from './useScrollToFirstError';
import { useStoreSubmit } from './useStoreSubmit';

/** Edits `store`, or creates a store if there is none. */
export function StoreForm({
  store,
  startsAtHours,
}: {
  store?: Schemas['Store'];
  startsAtHours?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  // Focusing an invalid text field would scroll past an invalid field of another kind above it.
  const form = useForm({ defaultValues: toStoreFormValues(store), shouldFocusError: false });
  const storeSubmit = useStoreSubmit(form, store);
  const { scrollRef, contentRef, getFieldRef } = useScrollToFirstError(form);
  const { savedStore, pendingAction, submitStore, duplicateStoreId, dismissDuplicate } = storeSubmit;
  useFormDraft(form, `store.${savedStore?.id ?? 'new'}`);

  const hasScrolledToHoursRef = useRef(false);
  function scrollToHoursOnce(y: number): void {
    if (!hasScrolledToHoursRef.current) {
      hasScrolledToHoursRef.current = true;
      scrollRef.current?.scrollTo({ y });
    }
  }

  const footer = (
    <>
      <FormErrorNotice control={form.control} />
      <StoreFormButtons {...storeSubmit} />
    </>
  );

  return (
    <FormScreen
      title={t('storeForm.title')}
      headerActions={savedStore && <StoreStatusBadge status={savedStore.status} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <View ref={contentRef} style={[styles.fields, pendingAction && styles.lockedFields]}>
        {savedStore?.status === 'hidden' && (
          <HiddenNotice subjectType="store" subject={savedStore} title={savedStore.name} store={savedStore} />
        )}
        <StoreFields
          form={form}
          getFieldRef={getFieldRef}
          isDraft={!savedStore || savedStore.status === 'draft'}
          onHoursLayout={startsAtHours ? scrollToHoursOnce : undefined}
        />
      </View>
      {duplicateStoreId && savedStore?.allowedActions.includes('publish') && (
        <DuplicateSheet
          duplicateStoreId={duplicateStoreId}
          refusedStore={savedStore}
          isInForm
          onRequestReview={() => submitStore('review')}
          onClose={dismissDuplicate}
        />
      )}
      <FormExitGuard control={form.control} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  // A change made during a submit would be lost when the form closes.
  lockedFields: { pointerEvents: 'none' },
});
