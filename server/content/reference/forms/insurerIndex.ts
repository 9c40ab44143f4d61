import type { ContentInput } from '../../../src/modules/content/schemas.js';

const LIC_FORMS = [
  {
    formNumber: '300',
    title: 'Proposal on own life',
    summary: 'For an adult who insures their own life. Revised in 2023.',
  },
  {
    formNumber: '340',
    title: 'Proposal on another adult’s life',
    summary:
      'When the proposer and the life assured are different adults. Revised in 2019.',
  },
  {
    formNumber: '3783',
    title: 'Death claim: claimant’s statement',
    summary: 'Filled in by the person who claims after a death.',
  },
  {
    formNumber: '3825',
    title: 'Maturity discharge',
    summary: 'Signed by the policyholder to receive the maturity amount.',
  },
  {
    formNumber: '5074',
    title: 'Surrender discharge voucher',
    summary: 'Signed by the policyholder to receive the surrender value.',
  },
  {
    formNumber: '3756',
    title: 'Lost policy: indemnity for a duplicate',
    summary: 'For a duplicate of a lost policy document.',
  },
  {
    formNumber: '3815',
    title: 'Lost policy: indemnity for surrender',
    summary: 'For surrendering a policy whose document is lost.',
  },
  {
    formNumber: '3807',
    title: 'Lost policy: surety’s declaration',
    summary: 'Signed by the surety who supports an indemnity.',
  },
];

/** Index entries without a file. The content editor attaches the insurer's official PDF. */
export const INSURER_FORM_ROWS = LIC_FORMS.map(
  ({ formNumber, title, summary }): ContentInput => ({
    id: `lic-form-${formNumber}`,
    kind: 'form',
    language: 'en',
    title,
    summary,
    sourceName: 'Published guides to LIC’s forms, some of them undated',
    details: { insurer: 'LIC', formNumber },
  }),
);
