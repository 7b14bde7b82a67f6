import { Box, Button, Stack, TextField } from '@mui/material';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type SyntheticEvent, useState } from 'react';
import { useLogoutIfAccessDenied, useNotify, useTranslate } from 'react-admin';

import { getFieldErrors, sendRequest } from '../api/httpClient.ts';
import type { Schemas } from '../api/types.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { StoreFieldsRow } from './StoreFieldsRow.tsx';

function describeError(error: Error): string {
  const fieldErrors = getFieldErrors(error);
  return 'coordinates' in fieldErrors ? String(fieldErrors.coordinates) : error.message;
}

function UnplacedRow({ entry: { id, fields, mapLink } }: { entry: Schemas['UnplacedStore'] }): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const queryClient = useQueryClient();
  const logoutIfAccessDenied = useLogoutIfAccessDenied();
  const [coordinates, setCoordinates] = useState('');
  const { mutate, error, isPending } = useMutation({
    mutationFn: (action: 'place' | 'dismiss') =>
      sendRequest('POST', `/admin/api/unplaced-stores/${id}/${action}`, { body: { coordinates } }),
    onSuccess(_result, action) {
      notify(`unplaced-stores.done.${action}`);
      return queryClient.invalidateQueries();
    },
    onError: requestError => logoutIfAccessDenied(requestError),
  });
  const searchQuery = new URLSearchParams({ query: fields.address || fields.name });
  const label = translate('unplaced-stores.mapLink');

  function submitLink(event: SyntheticEvent): void {
    event.preventDefault();
    mutate('place');
  }

  return (
    <StoreFieldsRow fields={fields} tile={<IconTile icon={RESOURCE_ICONS['unplaced-stores']} tone="warning" />}>
      <Stack
        component="form"
        direction="row"
        onSubmit={submitLink}
        sx={{
          order: 1,
          width: '100%',
          alignItems: 'flex-start',
          flexWrap: 'wrap',
          gap: 1,
          mt: 1,
          '.MuiButton-root': { minHeight: 48 },
          '.MuiButton-text': { paddingInline: { xs: 1, sm: 2 } },
        }}
      >
        <Box sx={{ flex: '1 1 320px' }}>
          <TextField
            placeholder={label}
            value={coordinates}
            onChange={event => setCoordinates(event.target.value)}
            error={error !== null}
            helperText={error && describeError(error)}
            slotProps={{ htmlInput: { 'aria-label': label } }}
          />
        </Box>
        <Button type="submit" variant="contained" disabled={coordinates.trim() === ''} loading={isPending}>
          {translate('form.publish')}
        </Button>
        <Button
          href={mapLink ?? `https://www.openstreetmap.org/search?${searchQuery}`}
          target="_blank"
          rel="noreferrer"
        >
          {translate(mapLink ? 'unplaced-stores.openLink' : 'unplaced-stores.search')}
        </Button>
        <Button color="secondary" disabled={isPending} onClick={() => mutate('dismiss')}>
          {translate('unplaced-stores.dismiss')}
        </Button>
      </Stack>
    </StoreFieldsRow>
  );
}

export function UnplacedList(): ReactElement {
  return <ListPage resource="unplaced-stores" row={UnplacedRow} />;
}
