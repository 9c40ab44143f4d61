import type { Design } from '../../pipeline/index.js';
import { amritbaal } from './amritbaal.js';
import { bimaLakshmi } from './bimaLakshmi.js';
import { jeevanAnand } from './jeevanAnand.js';
import { jeevanLabh } from './jeevanLabh.js';
import { jeevanShanti } from './jeevanShanti.js';
import { moneyBack } from './moneyBack.js';
import { unitLinked } from './unitLinked.js';
import { yuvaTerm } from './yuvaTerm.js';

export const planDesigns: Design[] = [
  jeevanAnand,
  bimaLakshmi,
  yuvaTerm,
  amritbaal,
  jeevanLabh,
  jeevanShanti,
  moneyBack,
  unitLinked,
];
