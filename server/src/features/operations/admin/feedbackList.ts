import type { Database } from '../../../database/connection.ts';
import { fetchNewestFirstPage, type NewestFirstQuery, type Page } from '../../../http/pagination.ts';
import type { AdminFeedback } from './schemas.ts';

export function listFeedback(database: Database, pageQuery: NewestFirstQuery): Promise<Page<AdminFeedback>> {
  const query = database
    .selectFrom('feedback')
    .leftJoin('users', 'users.id', 'feedback.userId')
    .select(['feedback.id', 'topic', 'message', 'feedback.createdAt', 'users.displayName as senderName'])
    .select('feedback.userId as senderId')
    .select(eb => eb.fn.coalesce('feedback.contactEmail', 'users.email').as('senderEmail'));
  return fetchNewestFirstPage(query, 'feedback', pageQuery);
}
