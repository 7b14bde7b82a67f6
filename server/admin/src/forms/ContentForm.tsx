import { Box, Card, Skeleton, Stack } from '@mui/material';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import {
  CreateBase,
  EditBase,
  Form,
  type TransformData,
  useEditContext,
  useNotify,
  useRedirect,
  useRefresh,
  useResourceContext,
  useSaveContext,
  useTranslate,
} from 'react-admin';
import { useParams } from 'react-router-dom';

import { hasErrorCode } from '../api/httpClient.ts';
import { readSession } from '../api/session.ts';
import { useIdempotencyKey } from '../api/useIdempotencyKey.ts';
import { ErrorState } from '../ui/EmptyState.tsx';
import { ErrorNotice } from '../ui/ErrorNotice.tsx';
import { PageHeader } from '../ui/PageHeader.tsx';
import { FormActions } from './FormActions.tsx';
import { useFormDraft } from './useFormDraft.ts';

/** A reloaded entry replaces only the fields that this administrator has not changed, and a saved form stays saved. */
const RESET_OPTIONS = { keepDirtyValues: true, keepIsSubmitSuccessful: true };

interface ContentFormProps extends PropsWithChildren {
  /** The inputs of the narrow column. */
  sideInputs: ReactNode;
  /** Converts the form's values to the request's body. */
  transform?: TransformData;
  isDeletable?: boolean;
  /** The default is the description of the resource's list. */
  descriptionKey?: string;
}

function FormFields({ sideInputs, children }: ContentFormProps): ReactElement {
  const { saving: isSaving } = useSaveContext();
  useFormDraft();

  return (
    <Box
      inert={isSaving}
      sx={{ display: 'grid', gridTemplateColumns: { xs: '100%', lg: '1fr 360px' }, alignItems: 'start', gap: 2 }}
    >
      <Stack component={Card} sx={{ gap: 2, p: { xs: 2, sm: 3 } }}>
        {children}
      </Stack>
      <Stack component={Card} sx={{ gap: 2, p: { xs: 2, sm: 3 } }}>
        {sideInputs}
      </Stack>
    </Box>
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
export function ContentForm({
  sideInputs,
  transform,
  isDeletable = true,
  descriptionKey,
  children,
}: ContentFormProps): ReactElement {
  const translate = useTranslate();
  const resource = useResourceContext();
  const notify = useNotify();
  const redirect = useRedirect();
  const { id } = useParams();
  const refresh = useRefresh();
  const idempotencyKey = useIdempotencyKey();
  const [hasConflict, setHasConflict] = useState(false);

  function closeForm(): void {
    // react-admin reports a request that ended the session as a success.
    if (readSession()) {
      notify('form.saved');
      redirect('list', resource);
    }
  }

  function reloadAfterConflict(error: unknown): void {
    if (hasErrorCode(error, 'version_outdated')) {
      setHasConflict(true);
      refresh();
    }
  }

  const form = (
    <Form noValidate warnWhenUnsavedChanges resetOptions={RESET_OPTIONS}>
      <FormFields sideInputs={sideInputs}>{children}</FormFields>
      {hasConflict && (
        <Box sx={{ mt: 2 }}>
          <ErrorNotice error={new Error('form.conflict')} />
        </Box>
      )}
      <FormActions isDeletable={isDeletable} />
    </Form>
  );

  return (
    <>
      <PageHeader
        title={translate(`${resource}.${id ? 'edit' : 'create'}`)}
        description={translate(descriptionKey ?? `${resource}.description`)}
      />
      {id ? (
        <EditBase
          mutationMode="pessimistic"
          transform={transform}
          mutationOptions={{ onSuccess: closeForm, onError: reloadAfterConflict }}
          // The default handler would report any failure as a missing entry, and leave the page.
          queryOptions={{ onError: () => undefined, refetchOnWindowFocus: false, refetchOnReconnect: false }}
          loading={<Skeleton variant="rounded" height={420} />}
          error={<EntryLoadError />}
        >
          {form}
        </EditBase>
      ) : (
        <CreateBase
          transform={transform}
          // The form shows the server's errors. The default handler would add "missing id" after an expired sign-in.
          mutationOptions={{ onSuccess: closeForm, onError: () => undefined, meta: { idempotencyKey } }}
        >
          {form}
        </CreateBase>
      )}
    </>
  );
}
