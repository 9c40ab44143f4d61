import { emeraldContours } from './abstract/emeraldContours.js';
import { nestedArches } from './abstract/nestedArches.js';
import { paperWaves } from './abstract/paperWaves.js';
import { silkRibbons } from './abstract/silkRibbons.js';
import { kiteSky } from './festive/kiteSky.js';
import { marigoldCurtain } from './festive/marigoldCurtain.js';
import { peacockPlumes } from './festive/peacockPlumes.js';
import { skyLanterns } from './festive/skyLanterns.js';
import { hawaMahal } from './heritage/hawaMahal.js';
import { lakePalace } from './heritage/lakePalace.js';
import { seaLink } from './heritage/seaLink.js';
import { tajMahal } from './heritage/tajMahal.js';
import { templeTower } from './heritage/templeTower.js';
import { varanasiGhats } from './heritage/varanasiGhats.js';
import { himalayanDawn } from './nature/himalayanDawn.js';
import { keralaBackwaters } from './nature/keralaBackwaters.js';
import { ladakhNight } from './nature/ladakhNight.js';
import { lotusPond } from './nature/lotusPond.js';
import { teaGardens } from './nature/teaGardens.js';
import { tharDunes } from './nature/tharDunes.js';
import { bluePottery } from './patterns/bluePottery.js';
import { goldMandala } from './patterns/goldMandala.js';
import { paisleyGarden } from './patterns/paisleyGarden.js';
import { patolaWeave } from './patterns/patolaWeave.js';
import { warliDance } from './patterns/warliDance.js';
import type { Wallpaper } from './types.js';

/** In gallery order. */
export const wallpapers: Wallpaper[] = [
  himalayanDawn,
  tajMahal,
  goldMandala,
  skyLanterns,
  silkRibbons,
  keralaBackwaters,
  hawaMahal,
  paisleyGarden,
  peacockPlumes,
  paperWaves,
  lotusPond,
  varanasiGhats,
  warliDance,
  kiteSky,
  emeraldContours,
  tharDunes,
  lakePalace,
  bluePottery,
  marigoldCurtain,
  nestedArches,
  ladakhNight,
  templeTower,
  patolaWeave,
  teaGardens,
  seaLink,
];
