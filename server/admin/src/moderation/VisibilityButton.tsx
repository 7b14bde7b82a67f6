import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Typography } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { Form, required, TextInput, useTranslate } from 'react-admin';

import { markTextDirection } from '../../../src/textDirection.ts';
import { getFieldErrors } from '../api/httpClient.ts';
import { ModerationButton } from './ModerationButton.tsx';
import { useModeration } from './useModeration.ts';

const HIDE_LABEL_KEYS = { stores: 'moderation.hideStore', ratings: 'moderation.hideRating' };

interface HidingTarget {
  resource: 'stores' | 'ratings';
  id: string;
  /** Tells the administrator in the dialog what is about to be hidden. */
  description: string | null;
}

function HideButton({ resource, id, description }: HidingTarget): ReactElement {
  const translate = useTranslate();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutateAsync, isPending } = useModeration({ resource, id, action: 'hide' });
  const label = translate(HIDE_LABEL_KEYS[resource]);
  const closeDialog = (): void => setIsDialogOpen(false);

  return (
    <>
      <Button variant="outlined" color="error" onClick={() => setIsDialogOpen(true)}>
        {label}
      </Button>
      <Dialog
        open={isDialogOpen}
        onClose={(_event, cause) => cause === 'escapeKeyDown' && closeDialog()}
        fullWidth
        maxWidth="xs"
      >
        <Form
          noValidate
          disableInvalidFormNotification
          onSubmit={(values: object) => mutateAsync(values).then(closeDialog, getFieldErrors)}
        >
          <DialogTitle>{label}</DialogTitle>
          <DialogContent>
            <Typography sx={{ fontWeight: 600, overflowWrap: 'anywhere' }}>
              <bdi>{description && markTextDirection(description)}</bdi>
            </Typography>
            <Typography color="textSecondary" sx={{ mb: 2 }}>
              {translate(`${HIDE_LABEL_KEYS[resource]}Message`)}
            </Typography>
            <TextInput
              source="reason"
              label="moderation.reason"
              helperText="moderation.reasonHint"
              validate={required()}
              multiline
              minRows={3}
              autoFocus
            />
          </DialogContent>
          <DialogActions sx={{ px: 3, pb: 2 }}>
            <Button color="secondary" onClick={closeDialog}>
              {translate('ra.action.cancel')}
            </Button>
            <Button type="submit" variant="contained" color="error" loading={isPending}>
              {label}
            </Button>
          </DialogActions>
        </Form>
      </Dialog>
    </>
  );
}

export function VisibilityButton({ isHidden, ...target }: HidingTarget & { isHidden: boolean }): ReactElement {
  const translate = useTranslate();
  if (!isHidden) {
    return <HideButton {...target} />;
  }
  return (
    <ModerationButton resource={target.resource} id={target.id} action="restore" variant="outlined" color="success">
      {translate('moderation.restore')}
    </ModerationButton>
  );
}
