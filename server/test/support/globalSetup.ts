import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { loadDevConfig } from '../../dev/environment.js';
import { migrateDatabase } from '../../src/database/migrate.js';

/** Migrates one template database for the run. Each test file clones it. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase(loadDevConfig().DATABASE_URL);
  try {
    await migrateDatabase(templateUrl);
  } catch (error) {
    await dropDatabase(templateUrl);
    throw error;
  }
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
