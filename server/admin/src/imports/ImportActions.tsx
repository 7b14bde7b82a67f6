import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { useDelete, useTranslate } from 'react-admin';
import { Link, useNavigate } from 'react-router-dom';

import { useErrorNotification } from '../api/useErrorNotification.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { type StoreImport, useImportAction } from './importApi.ts';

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

export function ResultActions({ storeImport: { id, unplacedCount } }: { storeImport: StoreImport }): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const undo = useImportAction(id, 'undo');
  const closeDialog = (): void => setIsDialogOpen(false);

  return (
    <>
      <Button color="error" onClick={() => setIsDialogOpen(true)}>
        {translate('store-imports.undo')}
      </Button>
      <Button variant="contained" component={Link} to={unplacedCount > 0 ? '/unplaced-stores' : '/stores'}>
        {translate(`store-imports.${unplacedCount > 0 ? 'showUnplaced' : 'showStores'}`, {
          count: formatNumber(unplacedCount),
        })}
      </Button>
      <Dialog open={isDialogOpen} onClose={closeDialog} fullWidth maxWidth="xs">
        <DialogTitle>{translate('store-imports.undoTitle')}</DialogTitle>
        <DialogContent sx={{ typography: 'body1', color: 'text.secondary' }}>
          {translate('store-imports.undoMessage')}
        </DialogContent>
        <DialogActions sx={{ px: 3, pb: 2 }}>
          <Button color="secondary" onClick={closeDialog}>
            {translate('ra.action.cancel')}
          </Button>
          <Button variant="contained" color="error" loading={undo.isPending} onClick={() => undo.mutate({})}>
            {translate('store-imports.undo')}
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
