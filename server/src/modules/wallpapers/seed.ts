import type { Seeder } from '../../seed/types.js';

export const seedWallpapers: Seeder = () => Promise.resolve();
