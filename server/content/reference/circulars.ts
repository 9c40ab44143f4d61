import type { StarterRow } from './translation.js';

/** Summaries in our own words. A figure appears only where `sourceName` supports it. */
export const CIRCULARS: StarterRow<'circular'>[] = [
  {
    id: 'club-membership',
    title: 'Agents’ club membership',
    summary: 'The seven LIC clubs, what is counted, and how to plan the year.',
    tags: ['LIC', 'club', 'Galaxy', 'Chairman'],
    asOfDate: '2017-12-31',
    sourceName: 'LIC circular of 22 October 2009, and agents’ guides of 2017',
    body: `LIC recognises consistent agents through clubs. Qualifying figures are revised from time to time and we could not confirm the current ones, so none is given here. Ask your branch for this year’s circular.
## The clubs, from first to highest
- Distinguished
- Branch Manager’s
- Divisional Manager’s
- Zonal Manager’s
- Chairman’s
- Galaxy
- Corporate
## What is counted
The membership year runs from 1 September to 31 August. For the Branch Manager’s to Chairman’s clubs, the criteria have covered:
- Net lives insured in the year, and lives in force
- First-year commission
- Renewal commission
They had to be met in the qualifying year and in two of the three years before it. Galaxy also set a limit on lapses.
## Planning your year
Divide the target into twelve months and count lives, not policies. Renewals matter as much as new business, so follow up every due premium.`,
  },
  {
    id: 'financial-underwriting',
    title: 'Financial underwriting',
    summary:
      'Why the insurer asks for income proof, and how to prepare a case.',
    tags: ['underwriting', 'income', 'ITR'],
    body: `The underwriter checks that the cover is in proportion to the financial loss a death would cause, and that the client can keep paying. This page explains common practice. Income multiples and limits differ by insurer, so take them from your insurer’s current chart.
## What is weighed
- Earned income, and the working years left: a younger person is usually allowed a higher multiple
- All existing and proposed cover, with every insurer
- Total premiums against income
- Insurable interest, when the proposer is another person
## Usual evidence
- Salaried: salary slips, the employer’s tax certificate and bank statements
- Self-employed: tax returns with the computation of income, and accounts
- Farmers: land records and proof of sales
- Students and homemakers: the income and cover of the parent or spouse
## Before you submit
List every existing policy. Explain a sudden rise in income in your report, and never round an income up to fit the cover.`,
  },
  {
    id: 'medical-underwriting',
    title: 'Medical underwriting',
    summary: 'When tests are needed, and the decisions that can follow.',
    tags: ['underwriting', 'medical', 'health'],
    body: `Whether a proposal needs medical tests depends on age, the total cover under consideration and the answers in the form. This page explains common practice. Each insurer publishes its own non-medical limits and list of tests.
## What is weighed
- Height, weight and blood pressure
- Past illness, surgery and current medicines
- Tobacco and alcohol
- Family history, occupation and hazardous hobbies
## Possible decisions
- Accepted at standard rates
- Accepted with an extra premium, an exclusion or lower cover, which needs the client’s consent
- Postponed, for example after recent surgery
- Declined
## Before you submit
Attach discharge summaries and recent reports. A non-medical proposal needs the same full disclosure as any other. Tell the client that cover starts only when the insurer accepts the risk.`,
  },
  {
    id: 'age-and-age-proof',
    title: 'Age and proof of age',
    summary: 'Last birthday, nearer birthday, and which documents to use.',
    tags: ['age', 'underwriting', 'birthday'],
    body: `Age decides eligibility, premium and medical requirements. Each plan’s brochure says which of two methods it uses.
## Two ways to count
- Last birthday: completed years
- Nearer birthday: the age at whichever birthday is closer
A person aged 34 years and 7 months is 34 by last birthday and 35 by nearer birthday. The age calculator shows both.
## Proof of age
Insurers prefer a record made independently of the proposal, such as a birth certificate, school certificate or passport. A self-declaration is weaker and can bring limits on cover or an extra premium. Use your insurer’s current list.
## If the age was wrong
The insurer can ask for proof at any time and adjust the policy to the true age. Compare the date of birth on every document before you submit.`,
  },
  {
    id: 'gender-and-underwriting',
    title: 'Gender in proposals and underwriting',
    summary: 'Women’s proposals, pregnancy, and recording gender correctly.',
    tags: ['gender', 'women', 'female', 'underwriting'],
    sourceName: 'LIC proposal form 300 (2023 revision) and common practice',
    body: `This page explains common practice. Cover limits and any difference in rates are set by each insurer and plan.
## Women with their own income
They are generally assessed on that income, like any other earner. Some term plans have lower rates for women, and some plans are only for women, such as LIC’s Bima Lakshmi.
## Homemakers
The cover offered often depends on household income and on the spouse’s own cover. Have both ready.
## Pregnancy
Declare a pregnancy or recent delivery. The insurer may accept, add a condition or postpone the proposal.
## Recording gender and name
LIC’s form 300 offers male, female and transgender. Record what the client states, and attach proof of any change of name. Ask health questions in private.`,
  },
  {
    id: 'free-look-period',
    title: 'The 30-day free-look period',
    summary: 'A client can return a new policy within 30 days of receiving it.',
    tags: ['IRDAI', 'free look', 'cancellation'],
    asOfDate: '2024-04-01',
    sourceName: 'IRDAI policyholder protection regulations, 2024',
    body: `Since 1 April 2024, life policies and individual health policies with a term of a year or more have a free-look period of 30 days. It used to be 15 days for most sales.
## The rule
- The 30 days run from receipt of the policy document, on paper or electronically.
- The policyholder can cancel if they disagree with the terms and have made no claim.
- The refund is due within 7 days of the request.
- The insurer may deduct the risk premium for the days covered, medical costs and stamp duty.
## What to do
Note the delivery date. Go through the name, date of birth, nominee, premium and term with the client in the first week.`,
  },
  {
    id: 'life-products-master-circular',
    title: 'Master circular on life insurance products',
    summary:
      'Information sheet, grace period, policy loans and the three-year rule.',
    tags: ['IRDAI', 'grace period', 'loan', 'section 45'],
    asOfDate: '2024-06-12',
    sourceName:
      'IRDAI master circular of 12 June 2024; Insurance Act, section 45',
    body: `IRDAI brought its rules for life products together in one circular on 12 June 2024.
## At the sale
- The client receives a benefit illustration made for them, and signs it.
- A Customer Information Sheet states benefits, exclusions, claims and complaints in plain words.
## During the policy
- The grace period is 15 days for monthly premiums and 30 days for other modes.
- Non-linked savings products with a surrender value must offer a policy loan. Unit-linked products cannot.
- Pension products can allow partial withdrawal for needs such as education, a home or illness.
## After three years
Under section 45, a life policy cannot be questioned after three years from the latest of its issue, the start of risk, a revival or a rider.`,
  },
  {
    id: 'health-waiting-periods',
    title: 'Health insurance: waiting periods and moratorium',
    summary: '36 months for existing illness, and a 60-month moratorium.',
    tags: ['IRDAI', 'health', 'pre-existing'],
    asOfDate: '2024-04-01',
    sourceName: 'IRDAI insurance products regulations, 2024',
    body: `Three limits changed in April 2024. Older study material and brochures still show the earlier ones.
## What changed
- The longest waiting period for a pre-existing disease is 36 months, down from 48.
- A disease counts as pre-existing if it was diagnosed or treated in the 36 months before the policy, down from 48.
- The moratorium is 60 months of continuous cover, down from eight years. After it, a claim cannot be contested for non-disclosure, except for established fraud.
- The rules no longer refer to an entry age of 65. Insurers still underwrite each proposal.
## What to do
Help clients renew without a break. Have them answer every health question fully, however old the illness.`,
  },
  {
    id: 'claim-time-limits',
    title: 'Time limits for claims and complaints',
    summary: 'How long an insurer may take, and when to go to the Ombudsman.',
    tags: ['IRDAI', 'claim', 'cashless', 'ombudsman'],
    asOfDate: '2024-09-05',
    sourceName: 'IRDAI master circulars of 29 May and 5 September 2024',
    body: `## Life insurance
- Death claim without investigation: 15 days
- Death claim with investigation: 45 days
- Maturity, survival benefit and annuity: on the due date
- Surrender or partial withdrawal: 7 days
## Health insurance
- Cashless authorisation: 1 hour
- Final authorisation at discharge: 3 hours
- Other claims: 15 days
## Complaints
The insurer has 14 days to resolve a complaint. If it is rejected, the client can approach the Insurance Ombudsman within one year. The Ombudsman can award up to ₹50 lakh.
## What to do
Get a dated acknowledgement for every claim and document, because the time limits are counted from it.`,
  },
  {
    id: 'insurance-advertising-rules',
    title: 'Advertising rules for insurance agents',
    summary: 'Your insurer must approve an advertisement before you post it.',
    tags: ['IRDAI', 'advertisement', 'poster', 'social media'],
    asOfDate: '2024-09-05',
    sourceName:
      'IRDAI policyholder protection regulations and master circulars, 2024',
    body: `Every insurance advertisement by an agent needs the insurer’s prior written approval. That includes social media, and the plan posters and marketing messages in this app.
## Do
- Show the insurer’s registered name prominently, and make clear that the product is theirs.
- State conditions and risks beside the benefits, in text that can be read.
- Say that projected bonuses are not guaranteed.
- For a unit-linked plan, mention the life cover and the risks, and say that it differs from a traditional plan.
## Do not
- Present a unit-linked or index-linked plan as an investment product.
- Exaggerate, hide exclusions or run down a competitor.
- Offer multilevel marketing inducements when recruiting.`,
  },
  {
    id: 'fund-distributor-advertising-rules',
    title: 'Advertising rules for mutual fund distributors',
    summary: 'Name, ARN, tagline and the risk warning on what you share.',
    tags: ['SEBI', 'AMFI', 'ARN', 'advertisement'],
    asOfDate: '2026-05-01',
    sourceName: 'AMFI guidance and SEBI circulars',
    body: `## Always show
- Your name with the tagline “AMFI-registered Mutual Fund Distributor”, in at least font size 12.
- On social media, your registered name and ARN, and your principal’s, on the profile and at the start of each post or video. WhatsApp groups count.
- The warning, unaltered: “Mutual Fund investments are subject to market risks, read all scheme related documents carefully.”
## Never
- Call yourself a financial adviser or wealth adviser without SEBI registration as one.
- Advertise financial planning, free portfolio reviews, rebates or gifts.
- Indicate or assure returns, or use testimonials or rankings.
- Recommend a scheme on a public platform.
Tell clients about your commission and the fund houses you work with.`,
  },
];
