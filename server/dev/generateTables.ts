import path from 'node:path';

import { Cli } from 'kysely-codegen';

import { runEntryPoint } from '../src/environment.ts';
import { dropDatabase } from './databases.ts';
import { createMigratedDatabase } from './migratedDatabase.ts';

await runEntryPoint(async () => {
  const databaseUrl = await createMigratedDatabase();
  await new Cli().generate({
    url: databaseUrl,
    dialect: 'postgres',
    outFile: path.join(import.meta.dirname, '../src/database/tables.d.ts'),
    includePattern: 'public.*',
    camelCase: true,
    dateParser: 'string',
    typeMapping: { int8: 'number', numeric: 'number' },
    customImports: {
      ColumnMapping: '../features/platform/imports/files/columnMapping.ts',
      FileColumn: '../features/platform/imports/files/fileContent.ts',
      StoreAttribute: '../features/marketplace/stores/storeFacts.ts',
      OpeningHours: '../features/marketplace/stores/openingHours.ts',
      SpecialHours: '../features/marketplace/stores/specialHours.ts',
      SuggestedFields: '../features/owner/suggestions/schemas.ts',
    },
    overrides: {
      columns: {
        'imports.columns': 'ColumnType<FileColumn[], string, string>',
        'imports.mapping': 'ColumnMapping',
        'stores.attributes': 'Generated<StoreAttribute[]>',
        'stores.hours': 'Generated<OpeningHours>',
        // pg would write an array as a PostgreSQL array with commas, which is neither JSON nor a box[].
        'stores.special_hours': 'ColumnType<SpecialHours[], string | undefined, string>',
        'stores.special_open_boxes': 'Generated<string>',
        'suggestions.fields': 'SuggestedFields',
      },
    },
  });
  await dropDatabase(databaseUrl);
});
