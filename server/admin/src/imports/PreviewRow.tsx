import { Avatar, Button, Checkbox, FormControlLabel, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { getToneStyle } from '../appearance/palettes.ts';
import { buildMapUrl } from '../ui/mapUrl.ts';
import { type StoreImport, useImportAction } from './importApi.ts';
import { StoreFieldsRow } from './StoreFieldsRow.tsx';
import { OUTCOME_TONES } from './tones.ts';

export function PreviewRow({
  storeImport,
  row,
}: {
  storeImport: StoreImport;
  row: Schemas['StoreImportRow'];
}): ReactElement {
  const translate = useTranslate();
  const { mutate, isPending } = useImportAction(storeImport.id, 'select');
  const { rowNumber, outcome, fields, problems } = row;
  const tileStyle = { ...getToneStyle(OUTCOME_TONES[outcome]), width: 56, height: 44, fontSize: 14, fontWeight: 600 };

  const actions = (
    <>
      {fields.lat !== undefined && (
        <Button color="secondary" href={buildMapUrl(fields)} target="_blank" rel="noreferrer">
          {translate('landmarks.showOnMap')}
        </Button>
      )}
      {outcome === 'review' && storeImport.status === 'ready' && (
        <FormControlLabel
          label={translate('store-imports.rows.include')}
          disabled={isPending}
          control={
            <Checkbox
              checked={row.isSelected}
              onChange={(_event, isSelected) => mutate({ isSelected, rowNumbers: [rowNumber] })}
            />
          }
          sx={{ m: 0 }}
        />
      )}
    </>
  );

  return (
    <StoreFieldsRow
      fields={fields}
      tile={
        <Avatar variant="rounded" sx={tileStyle}>
          {rowNumber}
        </Avatar>
      }
      actions={actions}
    >
      {problems.map(({ code, field, value }, index) => (
        <Typography key={index} variant="body2" color={outcome === 'invalid' ? 'error' : 'warning'}>
          {translate(`store-imports.problems.${code}`, { field: field && translate(`store-imports.fields.${field}`) })}{' '}
          <b>
            <bdi>{value}</bdi>
          </b>
        </Typography>
      ))}
    </StoreFieldsRow>
  );
}
