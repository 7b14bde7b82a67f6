import { Box, Stack, Typography } from '@mui/material';
import { Fragment, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslate } from 'react-admin';

import { markTextDirection } from '../../../src/textDirection.ts';
import { getToneStyle, type Tone } from '../appearance/palettes.ts';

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
      {tile}
      <Stack
        sx={{
          flex: { xs: '1 1 200px', md: '1 1 320px' },
          minWidth: 0,
          gap: 0.5,
          alignItems: 'flex-start',
          alignSelf: 'center',
          overflowWrap: 'anywhere',
        }}
      >
        <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', columnGap: 1 }}>
          <Typography variant="h3">
            <bdi>{markTextDirection(title)}</bdi>
          </Typography>
          {badges}
        </Stack>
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
