import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import { getToneStyle } from '../appearance/palettes.ts';

/** `error.message` is a message key or translated text. */
export function ErrorNotice({ error }: { error: Error }): ReactElement {
  const translate = useTranslate();
  return (
    <Typography role="alert" sx={{ ...getToneStyle('error'), px: 2, py: 1.5, mb: 2, borderRadius: 1 }}>
      {translate(error.message, { _: error.message })}
    </Typography>
  );
}
