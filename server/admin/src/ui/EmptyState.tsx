import type { SvgIconComponent } from '@mui/icons-material';
import CloudOffOutlined from '@mui/icons-material/CloudOffOutlined';
import ExploreOffOutlined from '@mui/icons-material/ExploreOffOutlined';
import { Box, Button, Stack, Typography } from '@mui/material';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

import { hasErrorCode } from '../api/httpClient.ts';
import { StarOrnament } from './StarOrnament.tsx';

interface EmptyStateProps extends PropsWithChildren {
  icon: SvgIconComponent;
  title: string;
  message: string;
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Stack sx={{ alignItems: 'center', px: 3, py: 6, textAlign: 'center' }}>
      <Box sx={{ display: 'grid', placeItems: 'center', mb: 2, '& > *': { gridArea: '1 / 1' } }}>
        <StarOrnament sx={{ fontSize: 120, color: 'primary.light' }} />
        <Icon color="primary" sx={{ fontSize: 40 }} />
      </Box>
      <Typography variant="h2">{title}</Typography>
      <Typography color="textSecondary" sx={{ mb: 2 }}>
        {message}
      </Typography>
      {children}
    </Stack>
  );
}

export function NotFoundState(): ReactElement {
  const translate = useTranslate();
  return (
    <EmptyState icon={ExploreOffOutlined} title={translate('notFound.title')} message={translate('notFound.message')}>
      <Button variant="outlined" component={Link} to="/">
        {translate('notFound.openOverview')}
      </Button>
    </EmptyState>
  );
}

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const translate = useTranslate();
  if (hasErrorCode(error, 'not_found')) {
    return <NotFoundState />;
  }
  return (
    <EmptyState icon={CloudOffOutlined} title={translate('list.errorTitle')} message={error.message}>
      <Button variant="contained" onClick={() => onRetry()}>
        {translate('list.retry')}
      </Button>
    </EmptyState>
  );
}
