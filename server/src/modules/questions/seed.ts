import type { Seeder } from '../../seed/types.js';

export const seedQuestions: Seeder = () => Promise.resolve();
