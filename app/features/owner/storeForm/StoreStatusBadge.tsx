import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';

const STATUS_APPEARANCES = {
  draft: { tone: 'neutral' },
  published: { tone: 'success', icon: 'check-circle' },
  hidden: { tone: 'error', icon: 'eye-off' },
} as const;

export function StoreStatusBadge({ status }: Pick<Schemas['Store'], 'status'>): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`storeForm.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
