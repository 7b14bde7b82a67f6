import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useApi } from '../../../services/api/apiClient';
import { DuplicateStoreError } from '../../../services/api/apiError';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { useChangeTracker } from '../../../services/api/useChangeTracker';
import { useIdempotencyHeader } from '../../../services/api/useIdempotencyHeader';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { showToast } from '../../../ui/toast';
import { retryFailedUploads, waitForUploads } from '../../common/photoUpload/pendingUploads';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { type StoreFormValues, toStoreFormValues, toStoreRequestBody } from './storeFormValues';

const FIELD_ALIASES = { lat: 'position' } as const;

type SubmitAction = 'save' | 'publish' | 'review';

export interface StoreSubmit {
  /** Absent until the first save of a new store. */
  savedStore: Schemas['Store'] | undefined;
  pendingAction: SubmitAction | null;
  submitStore: (action: SubmitAction) => Promise<void>;
  /** The listed store of which the last submit would have made a copy. */
  duplicateStoreId: string | null;
  dismissDuplicate: () => void;
}

export function useStoreSubmit(form: UseFormReturn<StoreFormValues>, initialStore?: Schemas['Store']): StoreSubmit {
  const { t } = useTranslation();
  const api = useApi();
  const header = useIdempotencyHeader();
  const invalidateQueries = useInvalidateQueries('store');
  const saveChanges = useChangeTracker(toStoreRequestBody(toStoreFormValues(initialStore)), ['lat', 'lng']);
  const [savedStore, setSavedStore] = useState(initialStore);
  const [pendingAction, setPendingAction] = useState<SubmitAction | null>(null);
  const [duplicateStoreId, setDuplicateStoreId] = useState<string | null>(null);

  // The refusal of an unverified owner is outdated once they return from the verify screen.
  const isEmailVerified = useCurrentUser()?.emailVerified;
  useEffect(() => form.clearErrors('root'), [form, isEmailVerified]);

  async function writeStore(values: StoreFormValues): Promise<Schemas['Store']> {
    const body = toStoreRequestBody(values);
    const confirmedFacts = values.confirmsFacts && { halal: body.halal, attributes: body.attributes };
    const store = await saveChanges(body, changes =>
      savedStore
        ? api.patch('/stores/{id}', { path: { id: savedStore.id }, body: { ...changes, ...confirmedFacts } })
        : api.post('/stores', { header, body }),
    );
    // If publishing is refused next, the form stays open on this store, with no unsaved changes.
    setSavedStore(store);
    form.resetDefaultValues(values);
    return store;
  }

  function detectDuplicate(error: unknown): never {
    if (error instanceof DuplicateStoreError) {
      setDuplicateStoreId(error.duplicateStoreId);
    }
    throw error;
  }

  async function saveStore(values: StoreFormValues): Promise<void> {
    const { status } = await writeStore(values).catch(detectDuplicate);
    invalidateQueries();
    showToast(t(status === 'draft' ? 'storeForm.draftSaved' : 'storeForm.changesSaved'));
  }

  async function publishStore(values: StoreFormValues): Promise<void> {
    const { id } = await writeStore(values);
    try {
      await api.post('/stores/{id}/publish', { path: { id } }).catch(detectDuplicate);
    } finally {
      invalidateQueries();
    }
    showToast(t('storeForm.published'));
  }

  /** A published store keeps its name and location until an administrator approves. Its other edits are saved now. */
  async function requestReview(values: StoreFormValues): Promise<void> {
    const { name, address, position, serviceRadiusKm } = toStoreFormValues(savedStore);
    const { id, status } = await writeStore({ ...values, name, address, position, serviceRadiusKm });
    const body = status === 'published' ? toStoreRequestBody(values) : {};
    try {
      await api.post('/stores/{id}/duplicate-reviews', { path: { id }, body });
    } finally {
      invalidateQueries();
    }
    showToast(t('ownership.sent'));
  }

  /** The server reports these fields too, but an invalid form is never sent to it. */
  function markMissingPublishFields(): void {
    const { photos, category, position } = form.getValues();
    const requiredError = { message: t('fieldErrors.required') };
    if (photos.length === 0) {
      form.setError('photos', requiredError);
    }
    if (category === null) {
      form.setError('category', requiredError);
    }
    if (position === null) {
      form.setError('position', requiredError);
    }
  }

  const submitHandlers = {
    save: useFormSubmit(form, saveStore, { fieldAliases: FIELD_ALIASES }),
    publish: useFormSubmit(form, publishStore, { fieldAliases: FIELD_ALIASES, onInvalid: markMissingPublishFields }),
    review: useFormSubmit(form, requestReview, { fieldAliases: FIELD_ALIASES }),
  };

  async function submitStore(action: SubmitAction): Promise<void> {
    Keyboard.dismiss();
    setPendingAction(action);
    retryFailedUploads(form, 'photos');
    await waitForUploads(form, 'photos');
    await submitHandlers[action]();
    setPendingAction(null);
  }

  return {
    savedStore,
    pendingAction,
    submitStore,
    duplicateStoreId,
    dismissDuplicate: () => setDuplicateStoreId(null),
  };
}
