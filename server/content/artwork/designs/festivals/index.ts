import type { Design } from '../../pipeline/index.js';
import { diwali } from './diwali.js';
import { holi } from './holi.js';
import { makarSankranti } from './makarSankranti.js';
import { republicDay } from './republicDay.js';
import { uttarayan } from './uttarayan.js';

export const festivalDesigns: Design[] = [
  uttarayan,
  republicDay,
  diwali,
  holi,
  makarSankranti,
];
