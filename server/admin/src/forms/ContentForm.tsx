import { Box, Button, Card, Skeleton, Stack } from '@mui/material';
import { useIsMutating } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  CreateBase,
  DeleteWithConfirmButton,
  EditBase,
  Form,
  useEditContext,
  useNotify,
  useRecordContext,
  useRedirect,
  useResourceContext,
  useTranslate,
} from 'react-admin';
import { useFormState, useWatch } from 'react-hook-form';
import { Link, useParams } from 'react-router-dom';

import { ErrorState } from '../ui/EmptyState.tsx';
import { PageHeader } from '../ui/PageHeader.tsx';
import { UPLOAD_MUTATION_KEY } from './useImageUpload.ts';

interface ContentFormProps extends PropsWithChildren {
  /** The inputs of the narrow column. */
  sideInputs: ReactNode;
}

function FormActions(): ReactElement {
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
      {isEditing && (
        <DeleteWithConfirmButton
          size="medium"
          confirmColor="warning"
          confirmTitle="form.deleteTitle"
          confirmContent="form.deleteMessage"
          successMessage="form.deleted"
        />
      )}
    </Stack>
  );
}

function EntryLoadError(): ReactNode {
  const { error, refetch } = useEditContext();
  return (
    error && (
      <Card>
        <ErrorState error={error} onRetry={refetch} />
      </Card>
    )
  );
}

/** The create page of the enclosing resource, or its edit page if the route has an id. */
export function ContentForm({ sideInputs, children }: ContentFormProps): ReactElement {
  const translate = useTranslate();
  const resource = useResourceContext();
  const notify = useNotify();
  const redirect = useRedirect();
  const { id } = useParams();

  const mutationOptions = {
    onSuccess(): void {
      notify('form.saved');
      redirect('list', resource);
    },
  };

  const form = (
    <Form noValidate warnWhenUnsavedChanges>
      <Box sx={{ display: 'grid', gridTemplateColumns: { xs: '100%', lg: '1fr 360px' }, alignItems: 'start', gap: 2 }}>
        <Stack component={Card} sx={{ gap: 2, p: 3 }}>
          {children}
        </Stack>
        <Stack component={Card} sx={{ gap: 2, p: 3 }}>
          {sideInputs}
        </Stack>
      </Box>
      <FormActions />
    </Form>
  );

  return (
    <>
      <PageHeader
        title={translate(`${resource}.${id ? 'edit' : 'create'}`)}
        description={translate(`${resource}.description`)}
      />
      {id ? (
        <EditBase
          mutationMode="pessimistic"
          mutationOptions={mutationOptions}
          // The default handler would report any failure as a missing entry, and leave the page.
          queryOptions={{ onError: () => undefined, refetchOnWindowFocus: false, refetchOnReconnect: false }}
          loading={<Skeleton variant="rounded" height={420} />}
          error={<EntryLoadError />}
        >
          {form}
        </EditBase>
      ) : (
        <CreateBase mutationOptions={mutationOptions}>{form}</CreateBase>
      )}
    </>
  );
}
