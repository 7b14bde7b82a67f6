import { Box, FormControlLabel, Radio, RadioGroup, Skeleton, TextField, Typography } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { InputHelperText, useGetList, useInput, useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { ErrorNotice } from '../ui/ErrorNotice.tsx';

type Store = Schemas['AdminStore'];

const PAGINATION = { page: 1, perPage: 6 };

function TargetLabel({ store: { name, address, ownerEmail } }: { store: Store }): ReactElement {
  const translate = useTranslate();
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

/** Searches the published stores for the one that `store` is merged into. */
export function MergeTargetInput({ store }: { store: Store }): ReactElement {
  const translate = useTranslate();
  const [searchText, setSearchText] = useState(store.name);
  const { data, error, isPending } = useGetList<Store>('stores', {
    filter: { q: searchText, status: 'published' },
    pagination: PAGINATION,
  });
  const targets = data?.filter(target => target.id !== store.id) ?? [];
  const { field, fieldState } = useInput({
    source: 'targetId',
    // A choice that a later search has removed from view no longer counts.
    validate: targetId => (targets.some(({ id }) => id === targetId) ? undefined : 'storeActions.chooseMergeTarget'),
  });
  const hintKey = data && targets.length === 0 ? 'storeActions.noMergeTargets' : false;

  return (
    <>
      {/* The search field shows the choice's error, because the end of the list can be out of view. */}
      <TextField
        type="search"
        label={translate('storeActions.mergeTarget')}
        placeholder={translate('stores.searchHint')}
        inputRef={field.ref}
        error={fieldState.invalid}
        helperText={<InputHelperText error={fieldState.error?.message} helperText={hintKey} />}
        value={searchText}
        onChange={event => setSearchText(event.target.value)}
        slotProps={{ htmlInput: { maxLength: 200 }, inputLabel: { shrink: true } }}
      />
      {isPending && <Skeleton height={56} />}
      {error && <ErrorNotice error={error} />}
      <RadioGroup aria-label={translate('storeActions.mergeTarget')} value={field.value} onChange={field.onChange}>
        {targets.map(target => (
          <FormControlLabel
            key={target.id}
            value={target.id}
            control={<Radio />}
            label={<TargetLabel store={target} />}
          />
        ))}
      </RadioGroup>
    </>
  );
}
