import { dropDatabase } from '../dev/databases.ts';
import { createMigratedDatabase } from '../dev/migratedDatabase.ts';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createMigratedDatabase();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
