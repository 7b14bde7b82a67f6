import { changeRatings } from '../../src/features/marketplace/ratings/ratingTotals.ts';
import { readEvidence } from '../../src/features/platform/moderation/reportEvidence.ts';
import type { SeedContext } from './seedContext.ts';
import type { SeededStore } from './seedStores.ts';
import type { SeededUsers } from './seedUsers.ts';

async function insertSpamRating({ database }: SeedContext, storeId: string): Promise<string> {
  const { id: userId } = await database
    .insertInto('users')
    .values({ email: 'deals@example.com', displayName: 'عروض الهواتف' })
    .returning('id')
    .executeTakeFirstOrThrow();

  const rating = await changeRatings(database, { targetType: 'store', targetId: storeId }, () =>
    database
      .insertInto('ratings')
      .values({ storeId, userId, stars: 1, text: 'هواتف بنصف السعر! راسلونا الآن قبل نفاد الكمية.' })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
  return rating.id;
}

export async function seedReports(context: SeedContext, users: SeededUsers, stores: SeededStore[]): Promise<void> {
  const [closedStore, spammedStore] = stores.slice(-2) as [SeededStore, SeededStore];
  const ratingId = await insertSpamRating(context, spammedStore.id);

  await context.database
    .insertInto('reports')
    .values([
      {
        ...(await readEvidence(context.database, { targetType: 'rating', targetId: ratingId })),
        reporterId: users.memberId,
        reason: 'spam',
        note: 'إعلان لا علاقة له بالمتجر.',
      },
      {
        ...(await readEvidence(context.database, { targetType: 'store', targetId: closedStore.id })),
        reason: 'closed',
        note: 'مررت به مرتين ووجدته مغلقًا.',
      },
    ])
    .execute();

  await context.database
    .insertInto('feedback')
    .values([
      { userId: users.memberId, topic: 'suggestion', message: 'أتمنى إضافة فئة خاصة بالمكتبات العربية.' },
      { contactEmail: 'huda@example.com', topic: 'problem', message: 'لم أجد بلدتي في قائمة المدن.' },
    ])
    .execute();
}
