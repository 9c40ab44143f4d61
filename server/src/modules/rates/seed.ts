import type { Seeder } from '../../seed/types.js';

export const seedRates: Seeder = () => Promise.resolve();
