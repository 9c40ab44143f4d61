import type { StarterRow } from './translation.js';

const SMALL_SAVINGS_SOURCE = {
  asOfDate: '2026-09-30',
  sourceName: 'Scheme rules, and the rates for October to December 2026',
};

/** Reviews of product types. They name no insurer or fund and give no rating. */
export const REVIEWS: StarterRow<'review'>[] = [
  {
    id: 'review-term-insurance',
    title: 'Term insurance',
    summary: 'The first policy for anyone with dependants.',
    tags: ['life'],
    details: {
      strengths: [
        'The largest cover for a given premium',
        'Simple to explain and compare',
        'The premium is normally fixed for the term',
      ],
      limitations: [
        'Nothing is paid on survival',
        'Large cover needs income proof and medical tests',
        'Cover ends if a premium is missed beyond the grace period',
      ],
    },
    body: `## Our view
It does one job well. Set the amount from the family’s needs and run it until retirement; cover far beyond the earning years adds cost for little need.
## Compare
Exclusions, payout options, rider definitions and the insurer’s claims record.`,
  },
  {
    id: 'review-endowment',
    title: 'Endowment plans',
    summary: 'Steady, disciplined saving with a modest amount of cover.',
    tags: ['life', 'savings'],
    details: {
      strengths: [
        'A guaranteed minimum at maturity',
        'Regular premiums build a saving habit',
        'A loan is available once there is a surrender value',
      ],
      limitations: [
        'Cover is small for the premium',
        'Returns may not keep up with inflation',
        'Early exit usually means a loss',
      ],
    },
    body: `## Our view
Suits a cautious saver who will stay to the end. It rarely gives a family enough cover alone, so pair it with term insurance.
## Compare
The guaranteed maturity amount, and the surrender values in years 3, 5 and 10.`,
  },
  {
    id: 'review-money-back',
    title: 'Money-back plans',
    summary: 'Cash at intervals, at the cost of a smaller final amount.',
    tags: ['life', 'savings'],
    details: {
      strengths: [
        'Payouts on known dates',
        'Full death cover usually continues after a payout',
      ],
      limitations: [
        'A higher premium than an endowment for the same cover',
        'Payouts are easily spent instead of saved',
        'The dates cannot be moved',
      ],
    },
    body: `## Our view
Useful when each payout has a purpose. For a single distant goal, an endowment leaves more at the end.
## Compare
The payout years against the family’s own calendar of expenses.`,
  },
  {
    id: 'review-ulip',
    title: 'Unit-linked insurance plans',
    summary: 'Life cover and market exposure for a patient client.',
    tags: ['ULIP', 'life'],
    details: {
      strengths: [
        'A choice of equity and debt funds, with switching',
        'Charges and fund value are disclosed',
      ],
      limitations: [
        'The policyholder bears the investment risk',
        'Money is locked in for five years',
        'Mortality and other charges reduce the fund',
        'No policy loan',
      ],
    },
    body: `## Our view
Consider it for ten years or more, never as a five-year deposit. It differs from a traditional plan because the value can fall.
## Compare
The net yield in the benefit illustration at 4% and 8%, which shows the effect of charges.`,
  },
  {
    id: 'review-annuity',
    title: 'Annuities',
    summary: 'An income that cannot be outlived.',
    tags: ['pension', 'retirement'],
    details: {
      strengths: [
        'Income for life at a rate fixed on purchase',
        'Can continue to a spouse',
        'Nothing to manage in old age',
      ],
      limitations: [
        'A level income loses value to inflation',
        'The income is taxable',
        'Little or no access to the capital',
      ],
    },
    body: `## Our view
A good base for essential expenses, with part of the retirement fund. Buying in stages avoids fixing everything at one day’s rate.
## Compare
Quotations for the same option on the same day, with and without return of the purchase price.`,
  },
  {
    id: 'review-family-floater',
    title: 'Family floater health insurance',
    summary: 'One shared sum insured, economical for a young family.',
    tags: ['health', 'mediclaim'],
    asOfDate: '2025-09-22',
    sourceName: 'IRDAI health insurance rules of 2024; GST exemption of 2025',
    details: {
      strengths: [
        'Usually cheaper than separate policies',
        'Cashless treatment at network hospitals',
        'No GST on the premium',
      ],
      limitations: [
        'One large claim can use up everyone’s cover',
        'The eldest member’s age drives the premium',
        'Existing illness can have a wait of up to 36 months',
      ],
    },
    body: `## Our view
Right for a couple with children. Elderly parents are usually better on a policy of their own.
## Compare
Room limits, co-payment, limits by disease, restoration, and the hospitals near the client’s home.`,
  },
  {
    id: 'review-super-top-up',
    title: 'Super top-up health cover',
    summary: 'A low-cost way to prepare for a very large bill.',
    tags: ['health', 'mediclaim'],
    details: {
      strengths: [
        'High cover for a small premium',
        'All of a year’s claims count towards the deductible',
      ],
      limitations: [
        'Pays nothing below the deductible',
        'Has its own waiting periods',
        'Two insurers can mean two claims',
      ],
    },
    body: `## Our view
Set the deductible equal to the base cover. With a ₹5 lakh deductible and admissible bills of ₹4 lakh and ₹3 lakh in one year, a super top-up pays ₹2 lakh. An ordinary top-up, which looks at each claim alone, pays nothing.
## Compare
Whether its policy year matches that of the base policy.`,
  },
  {
    id: 'review-ppf',
    title: 'Public Provident Fund',
    summary: 'Government-backed saving for fifteen years or more.',
    tags: ['PPF', 'post office'],
    ...SMALL_SAVINGS_SOURCE,
    details: {
      strengths: [
        '7.1% a year, compounded yearly',
        'Interest is tax-free',
        'Deposits from ₹500 a year',
      ],
      limitations: [
        'At most ₹1.5 lakh a year',
        'Limited access for 15 years',
        'The rate is reset every quarter',
        'No life cover',
      ],
    },
    body: `## Our view
A sound safe portion of a long-term plan. At a constant 7.1%, ₹1.5 lakh at the start of each year grows to ₹40,68,209 in 15 years.
## Tip
Deposit by the 5th of a month to earn that month’s interest.`,
  },
  {
    id: 'review-sukanya-samriddhi',
    title: 'Sukanya Samriddhi Account',
    summary: 'A high small-savings rate, for a daughter under ten.',
    tags: ['SSY', 'girl child', 'post office'],
    ...SMALL_SAVINGS_SOURCE,
    details: {
      strengths: [
        '8.2% a year, backed by the government',
        'Interest is tax-free',
        'Deposits from ₹250 a year',
      ],
      limitations: [
        'At most ₹1.5 lakh a year',
        'Matures 21 years after opening, with limited access before',
        'Nobody continues the deposits if the parent dies',
      ],
    },
    body: `## Our view
A strong base for a daughter’s future. Deposits run for 15 years, so cover the earning parent with term insurance for at least that long.
## Tip
Full maturity usually comes after college begins. Plan the first years’ fees separately.`,
  },
  {
    id: 'review-monthly-income-scheme',
    title: 'Post Office Monthly Income Scheme',
    summary: 'A fixed monthly income for five years.',
    tags: ['MIS', 'post office'],
    ...SMALL_SAVINGS_SOURCE,
    details: {
      strengths: [
        '7.4% a year, fixed for the term',
        'Capital is returned after five years',
      ],
      limitations: [
        'At most ₹9 lakh, or ₹15 lakh jointly',
        'Interest is taxable and does not compound',
        'The rate on renewal may be lower',
      ],
    },
    body: `## Our view
Simple and predictable: ₹9 lakh pays ₹5,550 a month and ₹15 lakh pays ₹9,250. Unlike an annuity, it does not fix the income for life.
## Tip
A client who does not need the income can direct it to a recurring deposit.`,
  },
  {
    id: 'review-equity-sip',
    title: 'SIPs in equity mutual funds',
    summary: 'Growth for distant goals, with falls along the way.',
    tags: ['mutual fund', 'SIP'],
    asOfDate: '2026-11-17',
    sourceName: 'Capital gains tax rates as of November 2026',
    details: {
      strengths: [
        'Small monthly amounts, spread over many companies',
        'Can be raised, paused or stopped',
        'Most open-ended schemes can be redeemed on any business day',
      ],
      limitations: [
        'No assured return, and the value can fall sharply',
        'No life cover',
        'Gains are taxed at 20% within 12 months, and after that at 12.5% above ₹1.25 lakh a year',
      ],
    },
    body: `## Our view
For goals many years away, and for clients who will continue through a fall. Move money to safer holdings as the goal comes near.
Mutual Fund investments are subject to market risks, read all scheme related documents carefully.`,
  },
];
