import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../ui/toast';
import { readMemberValue, removeMemberValue, writeMemberValue } from './memberStorage';
import { useCurrentUser } from './useCurrentUser';
import { useSessionEnd } from './useSessionEnd';

/**
 * Stores the changed fields of `form` when the session expires, and restores them when the same member opens the form
 * again. `formId` names the form and what it edits, such as `store.<id>`. The values must be serializable as JSON.
 */
export function useFormDraft<Values extends FieldValues>(form: UseFormReturn<Values>, formId: string): void {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser()?.id;
  const draftName = `draft.${formId}`;

  useSessionEnd(async userId => {
    const changedEntries = Object.entries(form.getValues()).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(form.formState.defaultValues?.[name]),
    );
    if (changedEntries.length > 0) {
      await writeMemberValue(userId, draftName, Object.fromEntries(changedEntries));
      showToast(t('session.draftSaved'), 'pending');
    }
  });

  const restoreDraft = useEffectEvent(async (userId: string) => {
    const draft = await readMemberValue<Partial<Values>>(userId, draftName);
    if (draft) {
      form.reset({ ...form.getValues(), ...draft }, { keepDefaultValues: true });
      showToast(t('session.draftRestored'));
      await removeMemberValue(userId, draftName);
    }
  });

  useEffect(() => {
    if (currentUserId) {
      restoreDraft(currentUserId);
    }
  }, [currentUserId]);
}
