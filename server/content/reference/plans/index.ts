import type { ContentInput } from '../../../src/modules/content/schemas.js';
import { buildGenericPlanRows, buildLicPlanRows } from './definition.js';
import { GENERIC_HEALTH_PLANS } from './genericHealth.js';
import { GENERIC_LIFE_PLANS } from './genericLife.js';
import { LIC_CHILD_PLANS } from './licChild.js';
import { LIC_ENDOWMENT_PLANS } from './licEndowment.js';
import { LIC_GUARANTEED_PLANS } from './licGuaranteed.js';
import { LIC_MONEY_BACK_PLANS } from './licMoneyBack.js';
import { LIC_PENSION_PLANS } from './licPension.js';
import { LIC_TERM_PLANS } from './licTerm.js';
import { LIC_UNIT_LINKED_PLANS } from './licUnitLinked.js';

export const PLAN_ROWS: ContentInput[] = [
  ...[
    ...LIC_ENDOWMENT_PLANS,
    ...LIC_GUARANTEED_PLANS,
    ...LIC_MONEY_BACK_PLANS,
    ...LIC_CHILD_PLANS,
    ...LIC_TERM_PLANS,
    ...LIC_PENSION_PLANS,
    ...LIC_UNIT_LINKED_PLANS,
  ].flatMap(buildLicPlanRows),
  ...[...GENERIC_LIFE_PLANS, ...GENERIC_HEALTH_PLANS].flatMap(
    buildGenericPlanRows,
  ),
];
