import { Box, Card, Link, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useGetOne, useTranslate } from 'react-admin';
import { useParams } from 'react-router-dom';

import { markTextDirection } from '../../../src/textDirection.ts';
import type { Schemas } from '../api/types.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RowNote } from '../lists/ListRow.tsx';
import { ListSkeleton } from '../lists/ListRows.tsx';
import { ErrorState } from '../ui/EmptyState.tsx';
import { MemberActions } from './MemberActions.tsx';
import { MemberBadges, type MemberProps, MemberTile } from './MemberBadges.tsx';
import { MemberRecords } from './MemberRecords.tsx';

function MemberHeading({ member }: MemberProps): ReactElement {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 2 }}>
      <MemberTile member={member} />
      <Box sx={{ flex: { xs: '1 1 160px', sm: '1 1 320px' }, minWidth: 0, overflowWrap: 'anywhere' }}>
        <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', columnGap: 1 }}>
          <Typography variant="h1">
            <bdi>{markTextDirection(member.displayName)}</bdi>
          </Typography>
          <MemberBadges member={member} />
        </Stack>
        <Link href={`mailto:${encodeURI(member.email)}`} color="textSecondary" underline="hover">
          <bdi>{member.email}</bdi>
        </Link>
      </Box>
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
        <MemberActions member={member} />
      </Stack>
    </Stack>
  );
}

function MemberFacts({ member }: MemberProps): ReactElement {
  const translate = useTranslate();
  const { formatDateTime, formatNumber } = useFormatters();
  const facts = {
    coinBalance: formatNumber(member.coinBalance),
    authProvider: translate(`users.providers.${member.authProvider}`),
    language: translate(`users.languages.${member.language}`),
    createdAt: formatDateTime(member.createdAt),
    ...(member.suspendedAt && { suspendedAt: formatDateTime(member.suspendedAt) }),
  };
  return (
    <Stack
      component="dl"
      direction="row"
      sx={{ flexWrap: 'wrap', columnGap: 5, rowGap: 1.5, m: 0, pt: 2, borderTop: 1, borderColor: 'divider' }}
    >
      {Object.entries(facts).map(([name, value]) => (
        <div key={name}>
          <Typography component="dt" variant="body2" color="textSecondary">
            {translate(`users.facts.${name}`)}
          </Typography>
          <Typography component="dd" variant="h3">
            {value}
          </Typography>
        </div>
      ))}
    </Stack>
  );
}

export function MemberPage(): ReactElement {
  const { id } = useParams();
  const { data: member, error, refetch } = useGetOne<Schemas['AdminMember']>('users', { id });

  if (!member) {
    return <Card>{error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}</Card>;
  }
  return (
    <>
      <Stack component={Card} sx={{ gap: 2, p: { xs: 2, sm: 3 } }}>
        <MemberHeading member={member} />
        <RowNote labelKey="users.suspensionReason" text={member.suspensionReason} tone="error" />
        <MemberFacts member={member} />
      </Stack>
      <MemberRecords key={member.id} memberId={member.id} />
    </>
  );
}
