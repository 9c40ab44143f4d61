import type { Design } from '../../pipeline/index.js';
import { businessLoanShop } from './businessLoanShop.js';
import { childEducation } from './childEducation.js';
import { childRocket } from './childRocket.js';
import { healthDoctor } from './healthDoctor.js';
import { healthFamilyHeart } from './healthFamilyHeart.js';
import { homeLoanKey } from './homeLoanKey.js';
import { motorRoadTrip } from './motorRoadTrip.js';
import { renewalReminder } from './renewalReminder.js';
import { retirementBench } from './retirementBench.js';
import { retirementPostcards } from './retirementPostcards.js';
import { sipGarden } from './sipGarden.js';
import { sipMoneyPot } from './sipMoneyPot.js';
import { taxDesk } from './taxDesk.js';
import { termShield } from './termShield.js';
import { termStartYoung } from './termStartYoung.js';
import { termUmbrella } from './termUmbrella.js';

export const marketingDesigns: Design[] = [
  termUmbrella,
  healthDoctor,
  childEducation,
  retirementBench,
  sipMoneyPot,
  termShield,
  motorRoadTrip,
  renewalReminder,
  homeLoanKey,
  childRocket,
  taxDesk,
  healthFamilyHeart,
  sipGarden,
  businessLoanShop,
  termStartYoung,
  retirementPostcards,
];
