import { Box, Stack, Typography } from '@mui/material';
import type { PropsWithChildren, ReactElement } from 'react';

interface PageHeaderProps extends PropsWithChildren {
  title: string;
  description: string;
}

export function PageHeader({ title, description, children }: PageHeaderProps): ReactElement {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 2, mb: 3 }}>
      <Box sx={{ flexGrow: 1 }}>
        <Typography variant="h1">{title}</Typography>
        <Typography color="textSecondary">{description}</Typography>
      </Box>
      {children}
    </Stack>
  );
}
