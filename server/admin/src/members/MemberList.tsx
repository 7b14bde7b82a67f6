import type { ReactElement } from 'react';

import type { Schemas } from '../api/types.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow, RowNote } from '../lists/ListRow.tsx';
import { MemberBadges, MemberTile } from './MemberBadges.tsx';
import { MemberLink } from './MemberLink.tsx';

const STATUS_TABS = { source: 'status', values: ['suspended'], labelPrefix: 'users' };

function MemberRow({ entry: member }: { entry: Schemas['AdminMember'] }): ReactElement {
  const { formatDateTime } = useFormatters();
  return (
    <ListRow
      tile={<MemberTile member={member} />}
      title={member.displayName}
      badges={<MemberBadges member={member} />}
      facts={[member.email, formatDateTime(member.createdAt)]}
      actions={<MemberLink memberId={member.id} labelKey="users.open" />}
    >
      <RowNote labelKey="users.suspensionReason" text={member.suspensionReason} tone="error" />
    </ListRow>
  );
}

export function MemberList(): ReactElement {
  return <ListPage resource="users" row={MemberRow} tabs={STATUS_TABS} isSearchable />;
}
