import { useEffect, useState } from 'react';
import { useEvent, useNotify } from 'react-admin';
import { useFormContext, useFormState } from 'react-hook-form';
import { useLocation } from 'react-router-dom';

import { readSession, SESSION_EXPIRY_EVENT } from '../api/session.ts';

/** Stores the changed fields when the session expires, and restores them when the same administrator reopens the form. */
export function useFormDraft(): void {
  const notify = useNotify();
  const { pathname } = useLocation();
  const { getValues, reset } = useFormContext();
  const { defaultValues, isReady } = useFormState();
  const [email] = useState(() => readSession()?.email);
  const storageKey = `admin.draft.${email}.${pathname}`;

  const saveDraft = useEvent(() => {
    const changedEntries = Object.entries(getValues()).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues?.[name]),
    );
    if (changedEntries.length > 0) {
      localStorage.setItem(storageKey, JSON.stringify(Object.fromEntries(changedEntries)));
    }
  });

  useEffect(() => {
    window.addEventListener(SESSION_EXPIRY_EVENT, saveDraft);
    return () => window.removeEventListener(SESSION_EXPIRY_EVENT, saveDraft);
  }, [saveDraft]);

  useEffect(() => {
    const draft = localStorage.getItem(storageKey);
    if (isReady && draft !== null) {
      localStorage.removeItem(storageKey);
      reset({ ...getValues(), ...JSON.parse(draft) }, { keepDefaultValues: true });
      notify('form.draftRestored');
    }
  }, [getValues, isReady, notify, reset, storageKey]);
}
