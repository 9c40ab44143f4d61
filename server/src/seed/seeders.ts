import type { Seeder } from './types.js';

/** In dependency order. Each is imported on demand, because the artwork modules are large. */
export const SEEDERS: Record<string, () => Promise<Seeder>> = {
  occasions: async () =>
    (await import('../modules/occasions/seed.js')).seedOccasions,
  rates: async () => (await import('../modules/rates/seed.js')).seedRates,
  banks: async () => (await import('../modules/banks/seed.js')).seedBanks,
  content: async () => (await import('../modules/content/seed.js')).seedContent,
  questions: async () =>
    (await import('../modules/questions/seed.js')).seedQuestions,
  templates: async () =>
    (await import('../modules/templates/seed.js')).seedTemplates,
  wallpapers: async () =>
    (await import('../modules/wallpapers/seed.js')).seedWallpapers,
};
