import { Button, type ButtonProps, Dialog, DialogActions, DialogContent, DialogTitle, Typography } from '@mui/material';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Form, required, TextInput, type TextInputProps, useTranslate } from 'react-admin';
import type { FieldValues } from 'react-hook-form';

import { markTextDirection } from '../../../src/textDirection.ts';
import { getFieldErrors } from '../api/httpClient.ts';
import { type ModerationRequest, useModeration } from './useModeration.ts';

/** `children` are the inputs of the request's body. */
interface DecisionProps extends PropsWithChildren {
  request: ModerationRequest;
  /** The key of the explanation is `<labelKey>Message`. */
  labelKey: string;
  /** Tells the administrator what the decision is about. */
  description: string | null;
  color?: ButtonProps['color'];
  /** Converts the inputs' values, where the request does not take them as typed. */
  buildBody?: (values: FieldValues) => object;
}

export function DecisionDialog({
  request,
  labelKey,
  description,
  color,
  buildBody = values => values,
  onClose,
  children,
}: DecisionProps & { onClose: () => void }): ReactElement {
  const translate = useTranslate();
  const { mutateAsync, isPending } = useModeration(request);

  return (
    <Dialog open onClose={(_event, cause) => cause === 'escapeKeyDown' && onClose()}>
      <Form
        noValidate
        disableInvalidFormNotification
        onSubmit={(values: object) => mutateAsync(buildBody(values)).then(onClose, getFieldErrors)}
      >
        <DialogTitle>{translate(labelKey)}</DialogTitle>
        <DialogContent>
          <Typography sx={{ fontWeight: 600, overflowWrap: 'anywhere' }}>
            <bdi>{description && markTextDirection(description)}</bdi>
          </Typography>
          <Typography color="textSecondary" sx={{ '&:not(:last-child)': { mb: 2 } }}>
            {translate(`${labelKey}Message`)}
          </Typography>
          {children}
        </DialogContent>
        <DialogActions>
          <Button color="secondary" onClick={onClose}>
            {translate('ra.action.cancel')}
          </Button>
          <Button type="submit" variant="contained" color={color} loading={isPending}>
            {translate(labelKey)}
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}

export function DecisionButton({
  variant = 'outlined',
  ...decision
}: DecisionProps & Pick<ButtonProps, 'variant'>): ReactElement {
  const translate = useTranslate();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button variant={variant} color={decision.color} onClick={() => setIsDialogOpen(true)}>
        {translate(decision.labelKey)}
      </Button>
      {isDialogOpen && <DecisionDialog {...decision} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

export function ReasonInput(overrides: Pick<TextInputProps, 'helperText' | 'autoFocus'>): ReactElement {
  return (
    <TextInput
      source="reason"
      label="moderation.reason"
      helperText="moderation.reasonHint"
      validate={required()}
      multiline
      minRows={3}
      autoFocus
      {...overrides}
    />
  );
}
