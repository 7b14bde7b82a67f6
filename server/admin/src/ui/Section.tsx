import { Box, Card, Stack, Typography } from '@mui/material';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

interface SectionProps extends PropsWithChildren {
  title: string;
  description?: string;
  tile?: ReactNode;
  actions?: ReactNode;
}

export function Section({ title, description, tile, actions, children }: SectionProps): ReactElement {
  return (
    <Card component="section" sx={{ display: 'flex', flexDirection: 'column', gap: 2, p: { xs: 2, sm: 3 } }}>
      <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 2 }}>
        {tile}
        <Box sx={{ flex: { xs: '1 1 180px', sm: '1 1 240px' } }}>
          <Typography variant="h2">{title}</Typography>
          <Typography color="textSecondary">{description}</Typography>
        </Box>
        {actions && (
          <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
            {actions}
          </Stack>
        )}
      </Stack>
      {children}
    </Card>
  );
}
