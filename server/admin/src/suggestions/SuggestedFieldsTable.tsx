import { Link, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { buildMapUrl } from '../ui/mapUrl.ts';

type Fields = Schemas['SuggestedFields'];

const WEEKDAYS: Schemas['Weekday'][] = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

interface FieldDefinition {
  labelKey: string;
  /** Returns an empty text for an unset field. */
  getText: (fields: Fields) => string;
  getUrl?: (fields: Fields) => string;
}

function useFieldDefinitions(): FieldDefinition[] {
  const translate = useTranslate();
  return [
    {
      labelKey: 'storeForm.category',
      getText: ({ category }) => (category ? translate(`storeForm.categories.${category}`) : ''),
    },
    { labelKey: 'storeForm.address', getText: ({ address }) => address ?? '' },
    {
      labelKey: 'suggestions.kinds.position',
      getText: ({ lat, lng }) => [lat, lng].flatMap(degrees => degrees?.toFixed(5) ?? []).join(', '),
      getUrl: buildMapUrl,
    },
    { labelKey: 'storeForm.phone', getText: ({ phone }) => phone ?? '' },
    ...WEEKDAYS.map(weekday => ({
      labelKey: `storeForm.weekdays.${weekday}`,
      getText: ({ hours = {} }: Fields) =>
        Object.keys(hours).length > 0 ? (hours[weekday] ?? translate('suggestions.closedDay')) : '',
    })),
  ];
}

function ValueCell({ definition, fields }: { definition: FieldDefinition; fields: Fields }): ReactElement {
  const text = definition.getText(fields);
  const url = text && definition.getUrl?.(fields);
  return (
    <TableCell>
      <bdi>
        {url ? (
          <Link href={url} target="_blank" rel="noreferrer">
            {text}
          </Link>
        ) : (
          text || '—'
        )}
      </bdi>
    </TableCell>
  );
}

/** An open edit shows the fields that it changes beside their current values. Any other suggestion shows its own. */
export function SuggestedFieldsTable({ suggestion }: { suggestion: Schemas['AdminSuggestion'] }): ReactNode {
  const translate = useTranslate();
  const { kind, status, proposedFields } = suggestion;
  const isComparison = kind !== 'new_store' && status === 'open';
  const currentFields = isComparison ? suggestion.currentFields : {};
  const definitions = useFieldDefinitions().filter(({ getText }) => getText(proposedFields) !== getText(currentFields));

  return (
    definitions.length > 0 && (
      <Table
        size="small"
        sx={{
          width: 'auto',
          'th, td': { border: 0, py: 0.25, paddingInline: { xs: '0 12px', sm: '0 24px' }, textAlign: 'start' },
          'td:last-child': { paddingInlineEnd: 0 },
          th: { color: 'text.secondary', whiteSpace: 'nowrap' },
        }}
      >
        {isComparison && (
          <TableHead>
            <TableRow>
              <TableCell component="td" />
              <TableCell>{translate('suggestions.current')}</TableCell>
              <TableCell>{translate('suggestions.proposed')}</TableCell>
            </TableRow>
          </TableHead>
        )}
        <TableBody sx={{ 'td:last-child': { fontWeight: 600 } }}>
          {definitions.map(definition => (
            <TableRow key={definition.labelKey}>
              <TableCell component="th" scope="row">
                {translate(definition.labelKey)}
              </TableCell>
              {isComparison && <ValueCell definition={definition} fields={currentFields} />}
              <ValueCell definition={definition} fields={proposedFields} />
            </TableRow>
          ))}
        </TableBody>
      </Table>
    )
  );
}
