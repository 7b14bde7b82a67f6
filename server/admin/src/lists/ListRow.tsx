import { Box, Stack, Typography } from '@mui/material';
import { Fragment, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslate } from 'react-admin';

import { markTextDirection } from '../../../src/textDirection.ts';
import { getToneStyle, type Tone } from '../appearance/palettes.ts';

/** On a phone, the body also takes the width below the tile. */
const CONTENT_GRID = {
  display: 'grid',
  gridTemplateAreas: { xs: '"tile title" "body body"', sm: '"tile title" "tile body"' },
  gridTemplateColumns: 'auto minmax(0, 1fr)',
  columnGap: { xs: 1.5, sm: 2 },
  rowGap: { xs: 1, sm: 0.5 },
  flex: { xs: '1 1 220px', sm: '1 1 360px' },
  overflowWrap: 'anywhere',
};

interface ListRowProps extends PropsWithChildren {
  tile: ReactNode;
  title: string;
  badges?: ReactNode;
  /** Empty entries are left out. */
  facts: (string | null | undefined | false)[];
  actions?: ReactNode;
  /** Takes the row's whole width, below everything else. */
  details?: ReactNode;
}

export function ListRow({ tile, title, badges, facts, actions, details, children }: ListRowProps): ReactElement {
  return (
    <Stack
      component="li"
      direction="row"
      sx={{
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        columnGap: 2,
        rowGap: 1,
        p: 2,
        '&:not(:last-child)': { borderBottom: 1, borderColor: 'divider' },
      }}
    >
      <Box sx={CONTENT_GRID}>
        <Box sx={{ gridArea: 'tile' }}>{tile}</Box>
        <Stack
          direction="row"
          sx={{
            gridArea: 'title',
            alignItems: 'center',
            flexWrap: 'wrap',
            columnGap: 1,
            rowGap: 0.25,
            alignSelf: { xs: 'center', sm: 'end' },
          }}
        >
          <Typography variant="h3">
            <bdi>{markTextDirection(title)}</bdi>
          </Typography>
          {badges}
        </Stack>
        <Stack sx={{ gridArea: 'body', alignItems: 'flex-start', gap: 0.5 }}>
          {children}
          <Typography variant="body2" color="textSecondary" sx={{ bdi: { display: 'inline-block' } }}>
            {facts.filter(Boolean).map((fact, index) => (
              <Fragment key={index}>
                {index > 0 && ' • '}
                <bdi>{fact && markTextDirection(fact)}</bdi>
              </Fragment>
            ))}
          </Typography>
        </Stack>
      </Box>
      {actions && (
        <Stack
          direction="row"
          sx={{
            flexWrap: 'wrap',
            justifyContent: 'flex-end',
            '& > .MuiButton-text': { paddingInline: { xs: 1, sm: 2 } },
            '& > .MuiButton-outlined': { paddingInline: { xs: 1.25, sm: 2 } },
            gap: { xs: 0.5, sm: 1 },
            marginInlineStart: 'auto',
            alignSelf: 'center',
          }}
        >
          {actions}
        </Stack>
      )}
      {details && <Box sx={{ width: '100%', overflowWrap: 'anywhere' }}>{details}</Box>}
    </Stack>
  );
}

/** A person's text, in its own direction. It renders nothing for empty `text`. */
export function RowText({ text }: { text: string | null }): ReactNode {
  return (
    text && (
      <Typography dir="auto" sx={{ whiteSpace: 'pre-line', unicodeBidi: 'plaintext' }}>
        {markTextDirection(text)}
      </Typography>
    )
  );
}

interface NoteProps {
  labelKey: string;
  tone?: Tone;
}

/** A labelled remark on the row's subject. */
export function Note({ labelKey, tone = 'secondary', children }: PropsWithChildren<NoteProps>): ReactElement {
  const translate = useTranslate();
  return (
    <Box sx={{ ...getToneStyle(tone), typography: 'body2', px: 1.5, py: 0.75, borderRadius: '8px' }}>
      <b>{translate(labelKey)}:</b> {children}
    </Box>
  );
}

/** A note that quotes `text` in its own direction. It renders nothing for empty `text`. */
export function RowNote({ text, ...noteProps }: NoteProps & { text: string | null }): ReactNode {
  return (
    text && (
      <Note {...noteProps}>
        <Box component="bdi" sx={{ display: 'inline-block' }}>
          {markTextDirection(text)}
        </Box>
      </Note>
    )
  );
}
