import { Button } from '@mui/material';
import type { ReactNode } from 'react';
import { useTranslate } from 'react-admin';
import { Link, useLocation } from 'react-router-dom';

/** It renders nothing without a member, or on that member's own page. */
export function MemberLink({ memberId, labelKey }: { memberId: string | null; labelKey: string }): ReactNode {
  const translate = useTranslate();
  const { pathname } = useLocation();
  const path = `/users/${memberId}/show`;
  return (
    memberId &&
    pathname !== path && (
      <Button color="secondary" component={Link} to={path}>
        {translate(labelKey)}
      </Button>
    )
  );
}
