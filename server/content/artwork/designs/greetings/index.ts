import type { Design } from '../../pipeline/index.js';
import { anniversaryRings } from './anniversaryRings.js';
import { anniversarySwans } from './anniversarySwans.js';
import { birthdayCake } from './birthdayCake.js';
import { birthdayGiftBox } from './birthdayGiftBox.js';
import { birthdayHotAirBalloon } from './birthdayHotAirBalloon.js';
import { congratulations } from './congratulations.js';
import { goodMorningChai } from './goodMorningChai.js';
import { goodMorningSunflowers } from './goodMorningSunflowers.js';
import { thankYou } from './thankYou.js';
import { welcome } from './welcome.js';

export const greetingDesigns: Design[] = [
  birthdayCake,
  anniversarySwans,
  goodMorningChai,
  thankYou,
  welcome,
  congratulations,
  anniversaryRings,
  birthdayGiftBox,
  birthdayHotAirBalloon,
  goodMorningSunflowers,
];
