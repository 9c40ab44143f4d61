import type { Design } from '../../pipeline/index.js';
import { dailyHabits } from './dailyHabits.js';
import { washHands } from './washHands.js';
import { wearMask } from './wearMask.js';

export const healthDesigns: Design[] = [wearMask, washHands, dailyHabits];
