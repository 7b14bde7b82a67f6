import { type ReactElement, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The prompt shows a spinner until a returned promise settles, and stays open with the error if it rejects. */
  onConfirm: () => unknown;
}

/** The content of a sheet that asks for a Confirmation. */
export function ConfirmationPrompt({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: Omit<Confirmation, 'title'> & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isPending, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmAction(): Promise<void> {
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <>
      <Text variant="bodyLarge" color="textSecondary">
        {message}
      </Text>
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isLoading={isPending}
        onPress={() => startTransition(confirmAction)}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={onClose} />
    </>
  );
}
