import Papa from 'papaparse';

const FIRST_NAMES = [
  'Asha',
  'Rohit',
  'कविता',
  'જીજ્ઞેશ',
  'Imran',
  'Meera',
  'Bhavesh',
];
const SURNAMES = ['Patel', 'Desai', 'शर्मा', 'શાહ', 'Vora'];
const MODES = ['Yly', 'Hly', 'Qly', 'Mly'];

/** A sheet as an agent keeps it: a title above the header, and one client with one policy per row. */
export function buildAgentSheet(rowCount: number): string[][] {
  const rows = Array.from({ length: rowCount }, (_, index) => [
    `${FIRST_NAMES[index % FIRST_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`,
    String(9_825_000_000 + index),
    `${(index % 28) + 1}/${(index % 12) + 1}/${1960 + (index % 40)}`,
    'Surat',
    String(12_300_000 + index).padStart(9, '0'),
    'Jeevan Anand',
    '₹10,00,000',
    '₹18,400',
    MODES[index % MODES.length] ?? '',
    `${(index % 28) + 1}-Mar-15`,
  ]);
  return [
    ['Client list, Surat branch'],
    [],
    [
      'Name',
      'Mobile No.',
      'DOB',
      'City',
      'Policy No.',
      'Plan',
      'Sum Assured',
      'Premium',
      'Mode',
      'DOC',
    ],
    ...rows,
  ];
}

export function encodeCsv(grid: string[][]): Buffer {
  return Buffer.from(Papa.unparse(grid));
}
