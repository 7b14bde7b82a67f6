import { Button, Stack } from '@mui/material';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useDeleteController, useRecordContext, useResourceContext, useTranslate } from 'react-admin';
import { useFormState, useWatch } from 'react-hook-form';
import { Link } from 'react-router-dom';

import { ConfirmButton } from '../ui/ConfirmButton.tsx';
import { UPLOAD_MUTATION_KEY } from './useImageUpload.ts';

function DeleteButton(): ReactElement {
  const { handleDelete, isPending } = useDeleteController({
    mutationMode: 'pessimistic',
    successMessage: 'form.deleted',
  });
  return (
    <ConfirmButton
      labelKey="ra.action.delete"
      titleKey="form.deleteTitle"
      messageKey="form.deleteMessage"
      isPending={isPending}
      onConfirm={handleDelete}
    />
  );
}

export function FormActions({ isDeletable }: { isDeletable: boolean }): ReactElement {
  const translate = useTranslate();
  const resource = useResourceContext();
  const isEditing = useRecordContext()?.id !== undefined;
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  const { isSubmitting } = useFormState();
  const [publishedAt, startsAt] = useWatch({ name: ['publishedAt', 'startsAt'] });
  const creationLabelKey = new Date(publishedAt ?? startsAt) > new Date() ? 'form.schedule' : 'form.publish';

  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, mt: 2 }}>
      <Button type="submit" variant="contained" loading={isSubmitting} disabled={isUploading} sx={{ minWidth: 140 }}>
        {translate(isEditing ? 'form.save' : creationLabelKey)}
      </Button>
      <Button component={Link} to={`/${resource}`} color="secondary" sx={{ marginInlineEnd: 'auto' }}>
        {translate('ra.action.cancel')}
      </Button>
      {isEditing && isDeletable && <DeleteButton />}
    </Stack>
  );
}
