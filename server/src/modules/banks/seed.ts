import type { Seeder } from '../../seed/types.js';

export const seedBanks: Seeder = () => Promise.resolve();
