import ExploreOffOutlined from '@mui/icons-material/ExploreOffOutlined';
import { Card } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import { EmptyState } from '../ui/EmptyState.tsx';

export function NotFoundPage(): ReactElement {
  const translate = useTranslate();
  return (
    <Card>
      <EmptyState
        icon={ExploreOffOutlined}
        title={translate('notFound.title')}
        message={translate('notFound.message')}
      />
    </Card>
  );
}
