import type { Dependencies } from '../../src/dependencies.ts';
import { seedContent } from './seedContent.ts';
import { createSeedContext } from './seedContext.ts';
import { seedNotifications } from './seedNotifications.ts';
import { seedOffers } from './seedOffers.ts';
import { seedPromotions } from './seedPromotions.ts';
import { seedRatings } from './seedRatings.ts';
import { seedReports } from './seedReports.ts';
import { seedStaff } from './seedStaff.ts';
import { seedStores } from './seedStores.ts';
import { seedSuggestions } from './seedSuggestions.ts';
import { seedUnclaimedStores } from './seedUnclaimedStores.ts';
import { seedUsers } from './seedUsers.ts';
import { seedVisits } from './seedVisits.ts';

/** Fills a database that has no users with fictional data. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  const existingUser = await dependencies.database.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (existingUser) {
    return;
  }

  console.log('Creating the demo data…');
  await dependencies.database.transaction().execute(async transaction => {
    const context = createSeedContext(dependencies, transaction);
    const users = await seedUsers(context);
    const stores = await seedStores(context, users);
    await seedStaff(context, users, stores);
    await seedOffers(context, users, stores);
    await seedRatings(context, users, stores);
    await seedSuggestions(context, users);
    await seedPromotions(context, users, stores);
    await seedVisits(context, users, stores);
    await seedUnclaimedStores(context, users);
    await seedContent(context, users);
    await seedReports(context, users, stores);
    await seedNotifications(context, users);
  });
}
