import type { Design } from '../../pipeline/index.js';
import { facebookCover } from './facebookCover.js';
import { linkedinCover } from './linkedinCover.js';
import { whatsappCover } from './whatsappCover.js';
import { xCover } from './xCover.js';

export const coverDesigns: Design[] = [
  facebookCover,
  whatsappCover,
  linkedinCover,
  xCover,
];
