import { Typography } from '@mui/material';
import type { ReactElement } from 'react';

import { useFormatters } from '../i18n/useFormatters.ts';

export function CoinChange({ coins }: { coins: number }): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <Typography variant="h3" component="p" dir="ltr" color={coins > 0 ? 'success' : 'textPrimary'}>
      {coins < 0 ? '−' : '+'}
      {formatNumber(Math.abs(coins))}
    </Typography>
  );
}
