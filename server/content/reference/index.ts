import type { ContentInput } from '../../src/modules/content/schemas.js';
import { ARTICLES } from './articles.js';
import { CIRCULARS } from './circulars.js';
import { buildConceptRows } from './concepts/definition.js';
import { PLANNING_CONCEPTS } from './concepts/planning.js';
import { POLICY_CONCEPTS } from './concepts/policy.js';
import { CHECKLISTS } from './forms/checklists.js';
import { buildFormRow } from './forms/definition.js';
import { INSURER_FORM_ROWS } from './forms/insurerIndex.js';
import { WORKSHEETS } from './forms/worksheets.js';
import { GUIDE_ROWS } from './guides.js';
import { buildMessageRows } from './messages/definition.js';
import { FESTIVAL_MESSAGES } from './messages/festivals.js';
import { GREETING_MESSAGES } from './messages/greetings.js';
import { MARKETING_MESSAGES } from './messages/marketing.js';
import { SERVICE_MESSAGES } from './messages/service.js';
import { PLAN_ROWS } from './plans/index.js';
import { REVIEWS } from './reviews.js';

/** The as-of date of a row whose facts have no dated source. */
const WRITING_DATE = '2027-01-10';

export const PRINTABLE_FORMS = [...WORKSHEETS, ...CHECKLISTS];

const ROWS: ContentInput[] = [
  ...PLAN_ROWS,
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
  ...PRINTABLE_FORMS.map(buildFormRow),
  ...INSURER_FORM_ROWS,
  ...GUIDE_ROWS,
  ...[
    ...GREETING_MESSAGES,
    ...SERVICE_MESSAGES,
    ...MARKETING_MESSAGES,
    ...FESTIVAL_MESSAGES,
  ].flatMap(buildMessageRows),
];

/** Model-written, and not yet reviewed by a subject expert or a native speaker. */
export const STARTER_CONTENT = ROWS.map((row): ContentInput => ({
  ...row,
  asOfDate: row.asOfDate ?? WRITING_DATE,
}));
