import { Box, Link, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { useTranslate } from 'react-admin';

/** Each photo opens at its full size. It renders nothing for empty `urls`. */
export function PhotoLinks({ urls }: { urls: string[] }): ReactNode {
  const translate = useTranslate();
  return (
    urls.length > 0 && (
      <Stack component="span" direction="row" sx={{ flexWrap: 'wrap', gap: 1, my: 0.5 }}>
        {urls.map(url => (
          <Link key={url} href={url} target="_blank" sx={{ display: 'flex' }}>
            <Box
              component="img"
              src={url}
              alt={translate('list.openPhoto')}
              loading="lazy"
              sx={{ width: 128, height: 96, objectFit: 'cover', borderRadius: 1 }}
            />
          </Link>
        ))}
      </Stack>
    )
  );
}
