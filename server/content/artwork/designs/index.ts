import type { Design } from '../pipeline/index.js';
import { coverDesigns } from './covers/index.js';
import { festivalDesigns } from './festivals/index.js';
import { greetingDesigns } from './greetings/index.js';
import { healthDesigns } from './health/index.js';
import { marketingDesigns } from './marketing/index.js';
import { planDesigns } from './plans/index.js';
import { profileImageDesigns } from './profile-images/index.js';
import { recruitmentDesigns } from './recruitment/index.js';
import { videoDesigns } from './videos/index.js';

/** Within a group, the gallery shows earlier designs first. */
export const designGroups: Design[][] = [
  festivalDesigns,
  marketingDesigns,
  greetingDesigns,
  planDesigns,
  videoDesigns,
  recruitmentDesigns,
  profileImageDesigns,
  healthDesigns,
  coverDesigns,
];

export const designs: Design[] = designGroups.flat();
