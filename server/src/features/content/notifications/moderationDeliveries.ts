import type { Database } from '../../../database/connection.ts';
import type { Delivery } from './deliveries.ts';
import { selectMandatoryRecipients } from './recipients.ts';

export async function findReportDelivery(database: Database, reportId: string): Promise<Delivery | undefined> {
  const report = await database
    .selectFrom('reports')
    .select(['reporterId', 'resolution'])
    .where('id', '=', reportId)
    .executeTakeFirst();
  if (!report?.resolution) {
    return undefined;
  }
  return {
    columns: { kind: `report_${report.resolution}` },
    recipients: selectMandatoryRecipients(database, report.reporterId),
  };
}

export async function findAppealDelivery(database: Database, appealId: string): Promise<Delivery | undefined> {
  const appeal = await database
    .selectFrom('appeals')
    .select(['userId', 'status', 'answer'])
    .where('id', '=', appealId)
    .executeTakeFirst();
  if (!appeal || appeal.status === 'open') {
    return undefined;
  }
  return {
    columns: { kind: `appeal_${appeal.status}`, reason: appeal.answer },
    recipients: selectMandatoryRecipients(database, appeal.userId),
  };
}
