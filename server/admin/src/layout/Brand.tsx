import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

export function Brand(): ReactElement {
  const translate = useTranslate();
  return (
    <Stack direction="row" sx={{ alignItems: 'center', gap: 1 }}>
      <img src={`${import.meta.env.BASE_URL}logo.svg`} alt="" width={36} height={36} />
      <Typography sx={{ fontSize: 22, fontWeight: 700 }}>{translate('brandName')}</Typography>
      <Typography color="textSecondary" sx={{ fontSize: 20 }}>
        {translate('brandSuffix')}
      </Typography>
    </Stack>
  );
}
