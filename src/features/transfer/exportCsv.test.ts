import fc from 'fast-check';
import Papa from 'papaparse';
import { buildClient, buildPolicy } from '../../../test/support/recordBuilders';
import type { Client, Policy } from '../../database/records';
import { formatClientCsv } from './exportCsv';
import { parseClientFile } from './parseClientFile';

const FRAGMENTS = [
  'Asha',
  'आशा',
  'આશા',
  ' ',
  ',',
  ';',
  '"',
  "'",
  '=',
  '+',
  '-',
  '@',
  '0',
  '12',
  '/',
  ':::',
  '* ',
  '😀',
];
const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 6 })
  .map(fragments => fragments.join('').trim())
  .filter(Boolean);

function exportOne(client: Partial<Client>, policy: Partial<Policy> = {}) {
  const savedClient = buildClient(client);
  const savedPolicy = buildPolicy({ clientId: savedClient.id, ...policy });
  return {
    savedClient,
    savedPolicy,
    csv: formatClientCsv({ clients: [savedClient], policies: [savedPolicy] }),
  };
}

function readCells(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0]!;
}

function omitStorageFields(record: object) {
  const storageFields = [
    'id',
    'clientId',
    'householdId',
    'createdAt',
    'updatedAt',
  ];
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => !storageFields.includes(name)),
  );
}

function importCsv(csv: string) {
  return parseClientFile({ fileName: 'export.csv', bytes: Buffer.from(csv) });
}

it('starts with a byte order mark, so that Excel reads it as UTF-8', () => {
  expect(exportOne({}).csv).toMatch(/^\uFEFFName,Mobile,/);
});

it.each(['=HYPERLINK("x")', '+1+1', '-1+1', '@SUM(A1)'])(
  'keeps %s from running as a formula',
  name => {
    expect(readCells(exportOne({ name }).csv).Name).toBe(`'${name}`);
  },
);

it('keeps Excel from converting phone and policy numbers', () => {
  expect(readCells(exportOne({}).csv)).toMatchObject({
    Mobile: '98765 43210',
    'Policy number': "'012345678",
  });
});

it('gives the members of a family one label', async () => {
  const clients = ['Asha', 'Rohit'].map(name =>
    buildClient({ name, householdId: 'household' }),
  );

  const result = await importCsv(formatClientCsv({ clients, policies: [] }));

  expect(result.clients.map(client => client.householdLabel)).toEqual([
    'Family 1',
    'Family 1',
  ]);
});

it('imports back unchanged', async () => {
  const clientArbitrary = fc.record({
    name: textArbitrary,
    phone: fc.constantFrom('+919160912345', '+912612345678', '+971501234567'),
    dob: fc.constantFrom(null, '2000-02-29'),
    anniversaryDate: fc.constantFrom(null, '2009-08-08'),
    city: fc.option(textArbitrary),
    notes: fc.option(
      fc.array(textArbitrary, { minLength: 1 }).map(lines => lines.join('\n')),
    ),
    salutation: fc.option(textArbitrary),
    tags: fc.uniqueArray(textArbitrary, { maxLength: 3 }),
    pipelineStage: fc.constantFrom('client', 'prospect'),
    language: fc.constantFrom(null, 'en', 'hi', 'gu'),
    isMessagingOptedOut: fc.boolean(),
  });
  const policyArbitrary = fc.record({
    policyNo: fc.oneof(
      fc.stringMatching(/^\d{1,16}$/),
      fc.constantFrom('12/345', 'P/1711-01', '12E5'),
    ),
    planName: textArbitrary,
    insurer: textArbitrary,
    nomineeName: fc.option(textArbitrary),
    premium: fc.nat(1e9).map(paise => paise / 100),
    mode: fc.constantFrom('yearly', 'half', 'quarterly', 'monthly', 'single'),
    status: fc.constantFrom('active', 'lapsed', 'matured', 'surrendered'),
    policyType: fc.constantFrom(
      'life',
      'term',
      'health',
      'motor',
      'investment',
      'other',
    ),
    nextDue: fc.constantFrom(null, '2027-01-31'),
    maturityDate: fc.constantFrom(null, '2090-01-15'),
  });

  await fc.assert(
    fc.asyncProperty(
      clientArbitrary,
      policyArbitrary,
      async (client, policy) => {
        const { savedClient, savedPolicy, csv } = exportOne(client, policy);

        expect(await importCsv(csv)).toEqual({
          clients: [
            {
              ...omitStorageFields(savedClient),
              householdLabel: null,
              policies: [omitStorageFields(savedPolicy)],
            },
          ],
          errors: [],
        });
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
