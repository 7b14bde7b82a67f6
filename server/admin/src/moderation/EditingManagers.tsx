import { Link } from '@mui/material';
import { Fragment, type ReactNode } from 'react';
import { useTranslate } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';

import type { Schemas } from '../api/types.ts';
import { Note } from '../lists/ListRow.tsx';

/** Links to the managers who saved a report's target. It renders nothing if there are none. */
export function EditingManagers({ report }: { report: Schemas['AdminReport'] }): ReactNode {
  const translate = useTranslate();
  const { editingManagers } = report.target;
  return (
    editingManagers.length > 0 && (
      <Note labelKey="reports.editingManagers" tone="warning">
        {editingManagers.map(({ id, displayName }, index) => (
          <Fragment key={index}>
            {index > 0 && ' • '}
            {id ? (
              <Link component={RouterLink} to={`/users/${id}/show`} color="inherit">
                <bdi>{displayName}</bdi>
              </Link>
            ) : (
              translate('reports.deletedManager')
            )}
          </Fragment>
        ))}
      </Note>
    )
  );
}
