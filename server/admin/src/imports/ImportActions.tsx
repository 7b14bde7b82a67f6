import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useDelete, useTranslate } from 'react-admin';
import { Link, useNavigate } from 'react-router-dom';

import { useErrorNotification } from '../api/useErrorNotification.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { ConfirmButton } from '../ui/ConfirmButton.tsx';
import { type StoreImport, useImportAction } from './importApi.ts';

function NewImportLink(): ReactElement {
  const translate = useTranslate();
  return (
    <Button variant="contained" component={Link} to="/store-imports/create">
      {translate('store-imports.create')}
    </Button>
  );
}

function ImportedStoresLink({ unplacedCount }: Pick<StoreImport, 'unplacedCount'>): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  return (
    <Button variant="contained" component={Link} to={unplacedCount > 0 ? '/unplaced-stores' : '/stores'}>
      {translate(`store-imports.${unplacedCount > 0 ? 'showUnplaced' : 'showStores'}`, {
        count: formatNumber(unplacedCount),
      })}
    </Button>
  );
}

export function PreviewActions({
  storeImport,
  isOutdated,
}: {
  storeImport: StoreImport;
  isOutdated: boolean;
}): ReactElement {
  const translate = useTranslate();
  const navigate = useNavigate();
  const { formatNumber } = useFormatters();
  const { id, status, selectedCount } = storeImport;
  const confirmation = useImportAction(id, 'confirm');
  const [discardImport, { isPending }] = useDelete<StoreImport, Error>(
    'store-imports',
    { id },
    { onSuccess: () => navigate('/store-imports'), onError: useErrorNotification() },
  );

  return (
    <>
      <Button color="secondary" loading={isPending} onClick={() => discardImport()}>
        {translate('store-imports.discard')}
      </Button>
      {status === 'failed' && <NewImportLink />}
      {status === 'ready' && (
        <Button
          variant="contained"
          disabled={isOutdated || selectedCount === 0}
          loading={confirmation.isPending}
          onClick={() => confirmation.mutate({})}
        >
          {translate('store-imports.confirm', { count: formatNumber(selectedCount) })}
        </Button>
      )}
    </>
  );
}

export function ResultActions({
  storeImport: { id, status, unplacedCount },
}: {
  storeImport: StoreImport;
}): ReactElement {
  const undo = useImportAction(id, 'undo');

  return (
    <>
      <ConfirmButton
        labelKey="store-imports.undo"
        titleKey="store-imports.undoTitle"
        messageKey="store-imports.undoMessage"
        isPending={undo.isPending}
        onConfirm={() => undo.mutate({})}
      />
      {status === 'failed' ? <NewImportLink /> : <ImportedStoresLink unplacedCount={unplacedCount} />}
    </>
  );
}
