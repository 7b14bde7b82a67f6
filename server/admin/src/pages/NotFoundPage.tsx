import { Card } from '@mui/material';
import type { ReactElement } from 'react';

import { NotFoundState } from '../ui/EmptyState.tsx';

export function NotFoundPage(): ReactElement {
  return (
    <Card>
      <NotFoundState />
    </Card>
  );
}
