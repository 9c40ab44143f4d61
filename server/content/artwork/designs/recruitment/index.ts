import type { Design } from '../../pipeline/index.js';
import { careerSteps } from './careerSteps.js';
import { joinTeam } from './joinTeam.js';
import { ownBoss } from './ownBoss.js';
import { ownIdentity } from './ownIdentity.js';
import { secondInnings } from './secondInnings.js';

export const recruitmentDesigns: Design[] = [
  ownBoss,
  ownIdentity,
  secondInnings,
  careerSteps,
  joinTeam,
];
