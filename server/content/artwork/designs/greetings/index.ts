import type { Design } from '../../pipeline/index.js';
import { anniversarySwans } from './anniversarySwans.js';
import { birthdayCake } from './birthdayCake.js';
import { goodMorningChai } from './goodMorningChai.js';

export const greetingDesigns: Design[] = [
  birthdayCake,
  anniversarySwans,
  goodMorningChai,
];
