import type { Design } from '../../pipeline/index.js';
import { balloonsVideo } from './balloonsVideo.js';
import { kitesVideo } from './kitesVideo.js';
import { lampsVideo } from './lampsVideo.js';
import { lighthouseVideo } from './lighthouseVideo.js';
import { scooterVideo } from './scooterVideo.js';
import { swingVideo } from './swingVideo.js';

export const videoDesigns: Design[] = [
  kitesVideo,
  balloonsVideo,
  lighthouseVideo,
  lampsVideo,
  swingVideo,
  scooterVideo,
];
