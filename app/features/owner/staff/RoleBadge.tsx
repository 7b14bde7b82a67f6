import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';

export const ROLE_APPEARANCES = {
  manager: { icon: 'account-tie', tone: 'landmark' },
  cashier: { icon: 'cash-register', tone: 'primary' },
} as const;

export function RoleBadge({ role }: { role: Schemas['StaffRole'] }): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`staff.roles.${role}`)} {...ROLE_APPEARANCES[role]} />;
}
