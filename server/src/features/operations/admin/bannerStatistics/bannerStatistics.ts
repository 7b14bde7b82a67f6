import type { Selectable } from 'kysely';

import type { Banners } from '../../../../database/tables.js';
import { createNotFoundError } from '../../../../http/apiError.ts';
import type { RequestContext } from '../../../../http/context.ts';
import { FileDownload } from '../../../../http/fileDownload.ts';
import { formatLocalDate, parseEpochDay } from '../../../../localTime.ts';
import { BANNER_TIME_ZONE } from '../../../content/banners/bannerEvents.ts';
import { listConsecutiveDates } from '../../../owner/analytics/localDays.ts';
import { writeXlsx } from '../../../platform/imports/files/tableWriting.ts';
import type { BannerStatistics, StatisticsExportQuery } from './schemas.ts';

const LABELS = {
  en: { titles: ['Date (UTC)', 'Advertiser', 'Banner', 'Views', 'Taps'], total: 'Total' },
  ar: { titles: ['التاريخ (UTC)', 'المعلن', 'الإعلان', 'المشاهدات', 'النقرات'], total: 'المجموع' },
};

function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

function listActiveDates({ createdAt, startsAt, endsAt }: Selectable<Banners>, now: Date): string[] {
  const firstInstant = startsAt > createdAt ? startsAt : createdAt;
  const lastInstant = endsAt > now ? now : new Date(endsAt.getTime() - 1);
  if (lastInstant < firstInstant) {
    return [];
  }
  const firstDate = formatLocalDate(firstInstant, BANNER_TIME_ZONE);
  const lastDate = formatLocalDate(lastInstant, BANNER_TIME_ZONE);
  return listConsecutiveDates(firstDate, parseEpochDay(lastDate) - parseEpochDay(firstDate) + 1);
}

export async function getBannerStatistics(
  { database, now }: RequestContext,
  bannerId: string,
  requestedMonth: string | undefined,
): Promise<BannerStatistics> {
  const banner = await database
    .selectFrom('banners')
    .selectAll()
    .where('id', '=', bannerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Banner', bannerId));
  const rows = await database.selectFrom('bannerDailyCounts').selectAll().where('bannerId', '=', bannerId).execute();
  const rowsByDate = new Map(rows.map(row => [row.date, row]));

  // An edit of the period can leave counted dates outside it.
  const dates = [...new Set([...listActiveDates(banner, now), ...rowsByDate.keys()])].sort();
  const months = [...new Set(dates.map(getMonth))].reverse();
  const month = requestedMonth ?? months[0] ?? null;
  const days = dates
    .filter(date => getMonth(date) === month)
    .map(date => rowsByDate.get(date) ?? { date, views: 0, taps: 0 });
  const totals = {
    views: days.reduce((sum, day) => sum + day.views, 0),
    taps: days.reduce((sum, day) => sum + day.taps, 0),
  };
  return { title: banner.title, advertiser: banner.advertiser, months, month, days, totals };
}

export async function exportBannerStatistics(
  context: RequestContext,
  bannerId: string,
  { month, language }: StatisticsExportQuery,
): Promise<FileDownload> {
  const { advertiser, title, days, totals } = await getBannerStatistics(context, bannerId, month);
  const labels = LABELS[language];
  const rows = [
    ...days.map(day => [day.date, advertiser, title, day.views, day.taps]),
    [labels.total, null, null, totals.views, totals.taps],
  ];
  const content = await writeXlsx(labels.titles, rows, { isRightToLeft: language === 'ar' });
  return new FileDownload('qareeb-banner.xlsx', content);
}
