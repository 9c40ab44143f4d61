import type { PrintableForm } from './definition.js';

export const WORKSHEETS: PrintableForm[] = [
  {
    itemId: 'form-fact-find',
    language: 'en',
    title: 'Client fact-find',
    summary: 'Family, income, loans and goals, for a first meeting.',
    sections: [
      {
        heading: 'Client',
        fields: [
          'Full name',
          'Date of birth',
          'Mobile number',
          'Occupation',
          'Tobacco use and known illness',
          'Planned retirement age',
        ],
      },
      {
        heading: 'Dependants',
        columns: [
          'Name',
          'Relationship',
          'Date of birth',
          'Support until (year)',
        ],
        rowCount: 4,
      },
      {
        heading: 'Money',
        fields: [
          'Yearly income (₹)',
          'Yearly household expenses (₹)',
          'Loans outstanding (₹)',
          'Savings and investments (₹)',
          'Life cover today (₹)',
          'Health cover today (₹)',
        ],
      },
      {
        heading: 'Goals',
        columns: ['Goal', 'Year needed', 'Cost today (₹)', 'Saved so far (₹)'],
        rowCount: 4,
      },
      {
        heading: 'Next step',
        fields: ['Affordable monthly amount (₹)', 'Next meeting'],
      },
    ],
    note: 'Fill this in with the client’s consent and keep it private. It is not a proposal for insurance.',
  },
  {
    itemId: 'form-cover-needs',
    language: 'en',
    title: 'Life cover worksheet',
    summary: 'Add up what the family would need, and find the gap.',
    sections: [
      { heading: 'Client', fields: ['Full name', 'Date'] },
      {
        heading: 'A. What the family would need',
        columns: ['Need', 'How it was estimated', 'Amount (₹)'],
        rowLabels: [
          'Living expenses, for all years',
          'Home loan',
          'Other loans',
          'Children’s education',
          'Children’s marriage',
          'Care of parents',
          'Emergency fund',
          'Total A',
        ],
      },
      {
        heading: 'B. What the family would have',
        columns: ['Resource', 'Where it is held', 'Amount (₹)'],
        rowLabels: [
          'Personal life policies',
          'Cover from an employer',
          'Provident fund and gratuity',
          'Deposits and funds',
          'Total B',
        ],
      },
      {
        heading: 'Result',
        fields: ['Cover gap, A minus B (₹)', 'Review again on'],
      },
      { heading: 'Notes', isRuledToPageEnd: true },
    ],
    note: 'Leave out the home that the family lives in. Cover from an employer usually ends with the job.',
  },
  {
    itemId: 'form-nomination',
    language: 'en',
    title: 'Nomination worksheet',
    summary: 'Decide nominees and shares before filling in the insurer’s form.',
    sections: [
      {
        heading: 'Policy',
        fields: ['Policyholder', 'Insurer', 'Policy number', 'Present nominee'],
      },
      {
        heading: 'New nominees',
        columns: [
          'Name, as on identity proof',
          'Relationship',
          'Date of birth',
          'Share (%)',
        ],
        rowCount: 4,
      },
      {
        heading: 'Appointee, if a nominee is under 18',
        fields: [
          'Full name',
          'Relationship to the nominee',
          'Date of birth',
          'Mobile number',
        ],
      },
      {
        heading: 'Checks',
        checklist: [
          'The shares add up to 100%',
          'The appointee is an adult and has agreed',
          'The policy is not assigned, or has been reassigned',
          'The insurer’s own form is signed and submitted',
          'The insurer’s written acknowledgement is filed with the policy',
          'The nominees know about the policy',
        ],
      },
      { heading: 'Record', fields: ['Submitted on', 'Acknowledgement number'] },
    ],
    note: 'This sheet does not change a nomination. Give the insurer notice on its own form and have it registered.',
  },
  {
    itemId: 'form-family-record',
    language: 'en',
    title: 'Family policy record',
    summary: 'One page that tells the family what exists and whom to call.',
    sections: [
      { heading: 'Family', fields: ['Name', 'Last updated on'] },
      {
        heading: 'Life policies',
        columns: [
          'Insurer and life assured',
          'Policy number',
          'Cover (₹)',
          'Due date',
          'Nominee',
        ],
        rowCount: 6,
      },
      {
        heading: 'Health and other policies',
        columns: [
          'Insurer and type',
          'Policy number',
          'Cover (₹)',
          'Renewal',
          'Helpline',
        ],
        rowCount: 4,
      },
      {
        heading: 'Accounts, deposits and loans',
        columns: ['Institution', 'Type', 'Last four digits', 'Nominee'],
        rowCount: 4,
      },
      {
        heading: 'In an emergency',
        fields: ['Where the originals are kept', 'Agent’s name and number'],
      },
    ],
    note: 'Never write a password, PIN or OTP on this sheet. Give a copy to someone you trust.',
  },
  {
    itemId: 'form-annual-review',
    language: 'en',
    title: 'Yearly review sheet',
    summary: 'What changed this year, and what to do about it.',
    sections: [
      { heading: 'Client', fields: ['Full name', 'Date of review'] },
      {
        heading: 'Changes since the last review',
        checklist: [
          'Marriage, birth or death in the family',
          'New job, business or income',
          'A loan taken or closed',
          'New address, mobile number or bank account',
        ],
      },
      {
        heading: 'Position',
        columns: ['Item', 'Last year (₹)', 'Now (₹)', 'Needed (₹)'],
        rowLabels: [
          'Life cover',
          'Health cover',
          'Emergency fund',
          'Education fund',
          'Retirement fund',
        ],
      },
      {
        heading: 'Policy checks',
        checklist: [
          'Every policy is in force',
          'Nominees are up to date',
          'Payouts due in the next 12 months are noted',
        ],
      },
      { heading: 'Agreed actions', isRuledToPageEnd: true },
    ],
    note: 'Leave a copy with the client and set the date of the next review.',
  },
];
