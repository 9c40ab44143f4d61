import type { StarterRow } from './translation.js';

/** `details.eventDate` is the date of the change that an article reports. */
export const ARTICLES: StarterRow<'article'>[] = [
  {
    id: 'small-savings-october-2026',
    title: 'Small savings rates for October to December 2026',
    summary: 'PPF pays 7.1% and Sukanya Samriddhi 8.2%.',
    tags: ['PPF', 'post office', 'interest'],
    asOfDate: '2026-09-30',
    sourceName: 'Ministry of Finance notification of 30 September 2026',
    details: { eventDate: '2026-09-30' },
    body: `The government sets these rates every quarter. Check for a later notification before you quote them.
## Yearly rates
- PPF: 7.1%
- Sukanya Samriddhi and Senior Citizens’ Savings Scheme: 8.2%
- National Savings Certificate: 7.7%
- Kisan Vikas Patra: 7.5%, doubling in 115 months
- Monthly Income Scheme: 7.4%
- Time deposits of 1, 2, 3 and 5 years: 6.9%, 7.0%, 7.1% and 7.5%
- Recurring deposit: 6.7%
## For your clients
A PPF or Sukanya balance earns whatever rate applies each quarter, so a maturity figure is an estimate.`,
  },
  {
    id: 'amfi-nav-file-layout',
    title: 'AMFI’s daily NAV file has new columns',
    summary: 'Plan and option are now listed separately from the scheme name.',
    tags: ['AMFI', 'NAV', 'mutual fund'],
    asOfDate: '2027-01-01',
    sourceName: 'AMFI’s daily NAV files',
    details: { eventDate: '2026-08-20' },
    body: `From 20 August 2026, AMFI’s daily NAV file has eight columns instead of six. The new ones are Plan and Option, and the scheme name alone no longer tells a regular plan from a direct one.
## For your practice
A spreadsheet that reads the NAV from the fifth column now reads the wrong value. Check any sheet you use for client valuations, and match schemes by code or ISIN.`,
  },
  {
    id: 'social-media-disclosure',
    title: 'Fund distributors must show their ARN on social media',
    summary: 'Name and registration number go at the start of every post.',
    tags: ['SEBI', 'ARN', 'WhatsApp'],
    asOfDate: '2026-05-01',
    sourceName: 'SEBI circular reported on 26 February 2026',
    details: { eventDate: '2026-05-01' },
    body: `Since 1 May 2026, a distributor’s social media profile must show their registered name and registration number, with those of their principal. The same details must open each post or video about securities.
The rule covers WhatsApp and closed groups too.
## For your practice
Add your ARN to your brand kit, and to the profile text of every account that you use for business.`,
  },
  {
    id: 'income-tax-act-2025',
    title: 'The Income-tax Act, 2025 takes effect',
    summary:
      'The slabs are the same, but familiar section numbers have changed.',
    tags: ['tax', '80C', '80D'],
    asOfDate: '2026-11-17',
    sourceName: 'Income-tax Act, 2025 and Finance Act, 2026',
    details: { eventDate: '2026-04-01' },
    body: `The new Act applies from 1 April 2026. Income is now reported for a “tax year”, with no separate assessment year. Budget 2026 changed no slab.
## New numbers for old sections
- 80C is section 123, with the same ₹1.5 lakh limit
- 80D is section 126
- 80CCD(1B) is section 124(3)
- The 87A rebate is section 156
- Form 16 is Form 130
## For your clients
Update leaflets that mention 80C or 80D. These deductions help only a client who chooses the old regime.`,
  },
  {
    id: 'insurance-fdi-100-percent',
    title: 'Insurers can now be fully foreign-owned',
    summary: 'The law raises the limit on foreign investment from 74% to 100%.',
    tags: ['FDI', 'law'],
    asOfDate: '2025-12-20',
    sourceName:
      'Sabka Bima Sabki Raksha (Amendment of Insurance Laws) Act, 2025',
    details: { eventDate: '2025-12-20' },
    body: `The Sabka Bima Sabki Raksha Act received the President’s assent on 20 December 2025. It allows foreign direct investment of up to 100% in an Indian insurer.
## For your clients
A change of owner or name does not change a policy’s terms, and the insurer remains under IRDAI. Warn clients about callers who use such news to ask for a fee or a surrender.`,
  },
  {
    id: 'bank-in-domain',
    title: 'Bank websites move to .bank.in',
    summary: 'A simple way for clients to recognise a real bank site.',
    tags: ['RBI', 'fraud', 'net banking'],
    asOfDate: '2025-10-31',
    sourceName:
      'Reserve Bank of India direction, as reported on 31 October 2025',
    details: { eventDate: '2025-10-31' },
    body: `The Reserve Bank required banks to move their websites to addresses ending in .bank.in by 31 October 2025. The ending is reserved for banks, which makes imitation harder.
## For your clients
Check the part of the address just before the first single slash: it must end in .bank.in. Type the address or use a saved one instead of following a link in a message.`,
  },
  {
    id: 'gst-exemption',
    title: 'No GST on individual life and health premiums',
    summary: 'Individual policies are exempt. Group policies still carry 18%.',
    tags: ['GST', 'premium', 'tax'],
    asOfDate: '2026-11-17',
    sourceName: 'GST exemption effective 22 September 2025',
    details: { eventDate: '2025-09-22' },
    body: `Premiums for individual life and health policies have been exempt from GST since 22 September 2025. Group policies, such as an employer’s, are still taxed at 18%.
## For your clients
A term or health premium of ₹20,000 used to cost ₹23,600 with tax. It is a good reason to call a client who put off buying or raising cover. Quote from the insurer’s current figures, because base premiums can change too.`,
  },
  {
    id: 'tax-rebate-12-lakh',
    title: 'No income tax up to ₹12 lakh in the new regime',
    summary: 'A larger rebate, with relief just above the limit.',
    tags: ['tax', 'budget', 'rebate'],
    asOfDate: '2026-11-17',
    sourceName: 'Finance Act, 2025',
    details: { eventDate: '2025-04-01' },
    body: `From 2025-26, a rebate of up to ₹60,000 removes the tax on a resident’s taxable income of up to ₹12 lakh. With the ₹75,000 standard deduction, that is a salary of ₹12.75 lakh.
Just above the limit, tax before cess cannot exceed the income over ₹12 lakh. On ₹12.10 lakh it is ₹10,400 with cess. The rebate does not cover capital gains taxed at special rates.
## For your clients
Many clients no longer gain from deductions. Talk about protection and goals, and compare both regimes before you mention a tax saving.`,
  },
  {
    id: 'faster-death-claims',
    title: 'Death claims must be decided in 15 days',
    summary: 'The limit is 45 days when the insurer investigates.',
    tags: ['IRDAI', 'claim'],
    asOfDate: '2024-09-05',
    sourceName: 'IRDAI master circular of 5 September 2024',
    details: { eventDate: '2024-09-05' },
    body: `IRDAI halved the time for a life insurer to settle a death claim that needs no investigation, from 30 days to 15. With an investigation, the limit is 45 days. Health claims that are not cashless also have 15 days.
## For your clients
Inform the insurer at once and submit the papers together. The death claim checklist under Forms lists what is usually needed.`,
  },
  {
    id: 'ulip-advertising',
    title: 'ULIPs cannot be advertised as investments',
    summary: 'The life cover and the risks must be stated.',
    tags: ['IRDAI', 'ULIP', 'advertisement'],
    asOfDate: '2024-06-19',
    sourceName: 'IRDAI master circular of 19 June 2024',
    details: { eventDate: '2024-06-19' },
    body: `Unit-linked and index-linked plans may not be advertised as investment products. An advertisement must mention the life cover, disclose the risks and say that the plan differs from a traditional one.
## For your practice
Remove old posters that show only a fund and its returns. Get your insurer’s written approval before you share a new one.`,
  },
  {
    id: 'cashless-in-one-hour',
    title: 'Cashless approval in one hour, discharge in three',
    summary: 'Time limits for health insurers at the hospital desk.',
    tags: ['IRDAI', 'health', 'cashless'],
    asOfDate: '2024-05-29',
    sourceName: 'IRDAI master circular of 29 May 2024',
    details: { eventDate: '2024-05-29' },
    body: `A health insurer must decide on a cashless request within one hour, and give final authorisation within three hours of the hospital’s discharge request.
## For your clients
The clock starts when the hospital sends the request. Ask the insurance desk for that time and the reference number, and quote both when you call the insurer.`,
  },
  {
    id: 'free-look-doubled',
    title: 'The free-look period doubles to 30 days',
    summary: 'More time to read a new policy and return it.',
    tags: ['IRDAI', 'free look'],
    asOfDate: '2024-04-01',
    sourceName: 'IRDAI policyholder protection regulations, 2024',
    details: { eventDate: '2024-04-01' },
    body: `Buyers of life and individual health policies of a year or more have 30 days from receiving the document to cancel, however the policy was sold. The refund, less permitted deductions, is due within 7 days.
## For your clients
Mention the free-look period yourself. A client who knows that they can reconsider finds it easier to decide, and reads the policy.`,
  },
  {
    id: 'ombudsman-limit',
    title: 'The Insurance Ombudsman can award up to ₹50 lakh',
    summary: 'The limit rose from ₹30 lakh in November 2023.',
    tags: ['ombudsman', 'complaint', 'claim'],
    asOfDate: '2023-11-30',
    sourceName: 'Amendment to the Insurance Ombudsman Rules, November 2023',
    details: { eventDate: '2023-11-09' },
    body: `More disputed claims now fit within the Ombudsman’s limit. The service is free and needs no lawyer.
## For your clients
Complain to the insurer in writing first. If the complaint is rejected, go to the Ombudsman within one year, with the policy, the complaint and the reply.`,
  },
];
