import { Rating } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

export function Stars({ value }: { value: number }): ReactElement {
  const translate = useTranslate();
  return (
    <Rating readOnly size="small" value={value} getLabelText={stars => translate('moderation.stars', { stars })} />
  );
}
