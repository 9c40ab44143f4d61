import type { Seeder } from '../../seed/types.js';

export const seedOccasions: Seeder = () => Promise.resolve();
