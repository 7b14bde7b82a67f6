import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface FormExitGuardProps<Values extends FieldValues> {
  control: Control<Values>;
  /** Called after a successful submit, instead of closing the screen. */
  onSaved?: () => void;
}

/** Closes an editing screen after a successful submit, and asks before any other exit that would lose changes. */
export function FormExitGuard<Values extends FieldValues>({
  control,
  onSaved,
}: FormExitGuardProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => setBlockedAction(data.action));

  const finishEditing = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (isSubmitSuccessful) {
      finishEditing();
    }
  }, [isSubmitSuccessful]);

  return (
    <ConfirmSheet
      isVisible={blockedAction !== undefined}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
