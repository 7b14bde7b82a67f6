import { reindexAllStores } from '../features/platform/textSearch/reindexing.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

await runDatabaseCommand(async ({ database }) => {
  const { storeCount } = await database
    .selectFrom('stores')
    .select(eb => eb.fn.countAll<number>().as('storeCount'))
    .executeTakeFirstOrThrow();

  await reindexAllStores(database, indexedCount => console.log(`Indexed ${indexedCount} of ${storeCount} stores`));
  console.log('The search index is current.');
});
