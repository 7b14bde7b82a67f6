import { Box, Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { englishImportMessages } from '../i18n/englishImportMessages.ts';
import { Section } from '../ui/Section.tsx';
import { SelectField } from '../ui/SelectField.tsx';
import { DefaultCategoryField } from './DefaultCategoryField.tsx';
import { type StoreImport, useImportAction } from './importApi.ts';

const FIELDS = Object.keys(englishImportMessages['store-imports'].fields);
const ENCODINGS: Schemas['ImportEncoding'][] = ['UTF-8', 'windows-1256', 'windows-1252', 'ISO-8859-6', 'UTF-16LE'];
const GRID_STYLE = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fill, minmax(min(100%, 360px), 1fr))',
  columnGap: 4,
  rowGap: 1.5,
};

export interface Settings {
  /** The field of each column, or an empty string. */
  fields: string[];
  category: string;
}

interface ColumnSettingsProps {
  storeImport: StoreImport;
  /** The preview is outdated while there is a draft, so the page holds it. */
  draft?: Settings;
  onDraftChange: (draft?: Settings) => void;
}

function readSettings({ columns, mapping, category }: StoreImport): Settings {
  const entries = Object.entries(mapping);
  const fields = columns.map((_, index) => entries.find(([, columnIndex]) => columnIndex === index)?.[0] ?? '');
  return { fields, category: category ?? '' };
}

export function ColumnSettings({ storeImport, draft, onDraftChange }: ColumnSettingsProps): ReactElement {
  const translate = useTranslate();
  const { mutateAsync, isPending } = useImportAction(storeImport.id, 'analyze');
  const { columns, encoding } = storeImport;
  const { fields, category } = draft ?? readSettings(storeImport);
  const fieldOptions = [
    { value: '', label: translate('store-imports.columns.ignored') },
    ...FIELDS.map(value => ({ value, label: translate(`store-imports.fields.${value}`) })),
  ];

  function assignField(columnIndex: number, chosenField: string): void {
    onDraftChange({
      category,
      fields: fields.map(field => (field === chosenField ? '' : field)).with(columnIndex, chosenField),
    });
  }

  function analyzeFile(settings: object): void {
    // useImportAction shows a failure, and the draft stays.
    mutateAsync({ category: category || null, ...settings }).then(
      () => onDraftChange(undefined),
      () => {},
    );
  }

  const mapping = Object.fromEntries(fields.flatMap((field, index) => (field ? [[field, index]] : [])));
  const actions = (
    <>
      <Button color="secondary" onClick={() => onDraftChange(undefined)}>
        {translate('ra.action.cancel')}
      </Button>
      <Button variant="contained" loading={isPending} onClick={() => analyzeFile({ mapping })}>
        {translate('store-imports.columns.apply')}
      </Button>
    </>
  );

  return (
    <Section
      title={translate('store-imports.columns.title')}
      description={translate('store-imports.columns.description')}
      actions={(draft || isPending) && actions}
    >
      <Box sx={GRID_STYLE}>
        {columns.map((column, index) => {
          const title = column.title || translate('store-imports.columns.untitled', { number: index + 1 });
          return (
            <Stack
              key={index}
              direction={{ xs: 'column', sm: 'row' }}
              sx={{ alignItems: { sm: 'center' }, gap: { xs: 0.5, sm: 2 } }}
            >
              <Box sx={{ flex: 1, minWidth: 0, bdi: { display: 'block', width: 'fit-content', maxWidth: '100%' } }}>
                <Typography component="bdi" variant="h3" noWrap>
                  {title}
                </Typography>
                <Typography component="bdi" variant="body2" color="textSecondary" noWrap>
                  {column.sampleValue}
                </Typography>
              </Box>
              <Box sx={{ flex: 1, minWidth: 0 }}>
                <SelectField
                  accessibleName={title}
                  value={fields[index] ?? ''}
                  options={fieldOptions}
                  onChange={field => assignField(index, field)}
                />
              </Box>
            </Stack>
          );
        })}
      </Box>
      <Box sx={{ ...GRID_STYLE, pt: 2, borderTop: 1, borderColor: 'divider' }}>
        <DefaultCategoryField value={category} onChange={value => onDraftChange({ fields, category: value })} />
        {encoding && (
          <SelectField
            label={translate('store-imports.columns.encoding')}
            value={encoding}
            options={[...new Set([...ENCODINGS, encoding])].map(value => ({ value, label: value }))}
            onChange={value => analyzeFile({ encoding: value })}
          />
        )}
      </Box>
    </Section>
  );
}
