import EditOutlined from '@mui/icons-material/EditOutlined';
import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

export function EditLink({ path }: { path: string }): ReactElement {
  const translate = useTranslate();
  return (
    <Button component={Link} to={path} state={{ _scrollToTop: true }} variant="outlined" startIcon={<EditOutlined />}>
      {translate('ra.action.edit')}
    </Button>
  );
}
