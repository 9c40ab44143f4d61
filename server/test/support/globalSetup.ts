import type { TestProject } from 'vitest/node';

import { createMigratedDatabase } from './temporaryDatabase.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database, which each test file copies. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const templateDatabase = await createMigratedDatabase();
  project.provide('templateDatabaseName', templateDatabase.name);
  return templateDatabase.drop;
}
