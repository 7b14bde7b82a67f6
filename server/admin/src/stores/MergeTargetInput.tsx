import { Box, Skeleton, TextField, Typography } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { RadioButtonGroupInput, useGetList, useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { ErrorNotice } from '../ui/ErrorNotice.tsx';

type Store = Schemas['AdminStore'];

const PAGINATION = { page: 1, perPage: 6 };

/** Searches the published stores for the one that `store` is merged into. */
export function MergeTargetInput({ store }: { store: Store }): ReactElement {
  const translate = useTranslate();
  const [searchText, setSearchText] = useState(store.name);
  const { data, error, isPending } = useGetList<Store>('stores', {
    filter: { q: searchText, status: 'published' },
    pagination: PAGINATION,
  });
  const targets = data?.filter(target => target.id !== store.id) ?? [];

  function renderTarget({ name, address, ownerEmail }: Store): ReactElement {
    return (
      <Box component="span" sx={{ display: 'block', py: 0.5, overflowWrap: 'anywhere' }}>
        <bdi>{name}</bdi>
        <Typography component="span" variant="body2" color="textSecondary" sx={{ display: 'block' }}>
          <bdi>{address}</bdi>
          {address && ' • '}
          <bdi>{ownerEmail ?? translate('stores.unclaimed')}</bdi>
        </Typography>
      </Box>
    );
  }

  return (
    <>
      <TextField
        type="search"
        label={translate('storeActions.mergeTarget')}
        placeholder={translate('stores.searchHint')}
        helperText={data && targets.length === 0 && translate('storeActions.noMergeTargets')}
        value={searchText}
        onChange={event => setSearchText(event.target.value)}
        slotProps={{ htmlInput: { maxLength: 200 }, inputLabel: { shrink: true } }}
      />
      {isPending && <Skeleton height={56} />}
      {error && <ErrorNotice error={error} />}
      <RadioButtonGroupInput
        source="targetId"
        label={false}
        helperText={false}
        row={false}
        choices={targets}
        optionText={renderTarget}
        // A choice that a later search has removed from view no longer counts.
        validate={targetId =>
          targets.some(({ id }) => id === targetId) ? undefined : 'storeActions.chooseMergeTarget'
        }
      />
    </>
  );
}
