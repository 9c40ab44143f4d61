import { STARTER_CONTENT } from '../../../content/reference/index.js';
import type { Seeder } from '../../seed/types.js';
import { insertMissingContent } from './repository.js';

export const seedContent: Seeder = async context => {
  await insertMissingContent(context.database, STARTER_CONTENT);
};
