import PersonOffOutlined from '@mui/icons-material/PersonOffOutlined';
import PersonOutlined from '@mui/icons-material/PersonOutlined';
import type { ReactElement } from 'react';

import type { Schemas } from '../api/types.ts';
import { Badge } from '../ui/Badge.tsx';
import { IconTile } from '../ui/IconTile.tsx';

export interface MemberProps {
  member: Schemas['AdminMember'];
}

export function MemberTile({ member }: MemberProps): ReactElement {
  return member.suspendedAt ? (
    <IconTile icon={PersonOffOutlined} tone="error" />
  ) : (
    <IconTile icon={PersonOutlined} tone="info" />
  );
}

export function MemberBadges({ member }: MemberProps): ReactElement {
  return (
    <>
      {member.role === 'admin' && <Badge labelKey="users.admin" tone="info" />}
      {!member.emailVerified && <Badge labelKey="users.unverified" tone="warning" />}
      {member.suspendedAt && <Badge labelKey="users.suspended" tone="error" />}
    </>
  );
}
