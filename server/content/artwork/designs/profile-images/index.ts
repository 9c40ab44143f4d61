import type { Design } from '../../pipeline/index.js';
import { blueArcs } from './blueArcs.js';
import { goldLaurel } from './goldLaurel.js';
import { peacockFrame } from './peacockFrame.js';
import { rangoliFrame } from './rangoliFrame.js';
import { tricolourFrame } from './tricolourFrame.js';
import { umbrellaFrame } from './umbrellaFrame.js';

export const profileImageDesigns: Design[] = [
  goldLaurel,
  rangoliFrame,
  umbrellaFrame,
  blueArcs,
  peacockFrame,
  tricolourFrame,
];
