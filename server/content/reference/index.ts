import type { ContentInput } from '../../src/modules/content/schemas.js';
import { ARTICLES } from './articles.js';
import { CIRCULARS } from './circulars.js';
import { buildConceptRows } from './concepts/definition.js';
import { PLANNING_CONCEPTS } from './concepts/planning.js';
import { POLICY_CONCEPTS } from './concepts/policy.js';
import { buildGenericPlanRows, buildLicPlanRows } from './plans/definition.js';
import { GENERIC_PLANS } from './plans/generic.js';
import { LIC_ENDOWMENT_PLANS } from './plans/licEndowment.js';
import { LIC_MONEY_BACK_PLANS } from './plans/licMoneyBack.js';
import { LIC_PENSION_AND_LINKED_PLANS } from './plans/licPensionAndLinked.js';
import { LIC_TERM_PLANS } from './plans/licTerm.js';
import { REVIEWS } from './reviews.js';

/** The as-of date of a row whose facts have no dated source. */
const WRITING_DATE = '2027-01-10';

const ROWS: ContentInput[] = [
  ...[
    ...LIC_ENDOWMENT_PLANS,
    ...LIC_MONEY_BACK_PLANS,
    ...LIC_TERM_PLANS,
    ...LIC_PENSION_AND_LINKED_PLANS,
  ].flatMap(buildLicPlanRows),
  ...GENERIC_PLANS.flatMap(buildGenericPlanRows),
  ...[...PLANNING_CONCEPTS, ...POLICY_CONCEPTS].flatMap(buildConceptRows),
  ...CIRCULARS.map((row): ContentInput => ({
    ...row,
    kind: 'circular',
    language: 'en',
  })),
  ...REVIEWS.map((row): ContentInput => ({
    ...row,
    kind: 'review',
    language: 'en',
  })),
  ...ARTICLES.map((row): ContentInput => ({
    ...row,
    kind: 'article',
    language: 'en',
  })),
];

/** Model-written, and not yet reviewed by a subject expert or a native speaker. */
export const STARTER_CONTENT = ROWS.map((row): ContentInput => ({
  asOfDate: WRITING_DATE,
  ...row,
}));
