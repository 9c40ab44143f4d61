import type { Seeder } from '../../seed/types.js';

export const seedTemplates: Seeder = () => Promise.resolve();
