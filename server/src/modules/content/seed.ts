import type { Seeder } from '../../seed/types.js';

export const seedContent: Seeder = () => Promise.resolve();
