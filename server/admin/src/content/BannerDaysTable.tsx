import { Box, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { useFormatters } from '../i18n/useFormatters.ts';

export function BannerDaysTable({ days }: Pick<Schemas['BannerStatistics'], 'days'>): ReactElement {
  const translate = useTranslate();
  const { formatWeekdayDate, formatNumber } = useFormatters();
  const maxViewCount = Math.max(1, ...days.map(day => day.views));

  return (
    <Table
      size="small"
      sx={{ 'th, td': { borderColor: 'divider', paddingInline: '0 16px', textAlign: 'start', whiteSpace: 'nowrap' } }}
    >
      <TableHead>
        <TableRow>
          <TableCell>{translate('advertising.date')}</TableCell>
          <TableCell>{translate('advertising.taps')}</TableCell>
          <TableCell colSpan={2}>{translate('advertising.views')}</TableCell>
        </TableRow>
      </TableHead>
      <TableBody>
        {days.map(({ date, views, taps }) => (
          <TableRow key={date}>
            <TableCell component="th" scope="row">
              {formatWeekdayDate(date)}
            </TableCell>
            <TableCell>{formatNumber(taps)}</TableCell>
            <TableCell>{formatNumber(views)}</TableCell>
            <TableCell aria-hidden sx={{ width: '60%' }}>
              <Box
                sx={{ width: `${(100 * views) / maxViewCount}%`, height: 10, borderRadius: 1, bgcolor: 'primary.main' }}
              />
            </TableCell>
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
