import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { useTranslate } from 'react-admin';

interface ConfirmButtonProps {
  labelKey: string;
  titleKey: string;
  messageKey: string;
  isPending: boolean;
  onConfirm: () => void;
}

/** Asks before a destructive action. Its dialog stays open until the action unmounts the button. */
export function ConfirmButton({
  labelKey,
  titleKey,
  messageKey,
  isPending,
  onConfirm,
}: ConfirmButtonProps): ReactElement {
  const translate = useTranslate();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  return (
    <>
      <Button color="error" onClick={() => setIsDialogOpen(true)}>
        {translate(labelKey)}
      </Button>
      <Dialog open={isDialogOpen} onClose={closeDialog}>
        <DialogTitle>{translate(titleKey)}</DialogTitle>
        <DialogContent sx={{ typography: 'body1', color: 'text.secondary' }}>{translate(messageKey)}</DialogContent>
        <DialogActions>
          <Button color="secondary" onClick={closeDialog}>
            {translate('ra.action.cancel')}
          </Button>
          <Button variant="contained" color="error" loading={isPending} onClick={() => onConfirm()}>
            {translate(labelKey)}
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
