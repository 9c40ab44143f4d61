import fc from 'fast-check';
import { buildAgentSheet, encodeCsv } from '../../../test/support/agentSheet';
import { buildWorkbook } from '../../../test/support/workbook';
import { parseClientFile } from './parseClientFile';

const ASHA = { name: 'Asha Patel', phone: '+919876543210' };

function parseBytes(bytes: Uint8Array) {
  return parseClientFile({ fileName: 'clients.csv', bytes });
}

function parseLines(...lines: string[]) {
  return parseBytes(Buffer.from(lines.join('\r\n')));
}

/** Parses one row of Asha's that has the given further columns. */
async function parseColumns(columns: Record<string, string>) {
  const { clients, errors } = await parseBytes(
    encodeCsv([
      ['Name', 'Mobile', ...Object.keys(columns)],
      ['Asha Patel', '9876543210', ...Object.values(columns)],
    ]),
  );
  return { client: clients[0], policy: clients[0]?.policies[0], errors };
}

describe('layout', () => {
  it.each([
    [
      'a title and empty rows',
      [
        'Client list, 2026',
        '',
        'Name,Mobile No.',
        ',',
        'Asha Patel,9876543210',
        '',
      ],
    ],
    [
      'semicolons under a title with commas',
      ['Surat, Navsari, Vapi', 'Name;Phone', 'Asha Patel;9876543210'],
    ],
    ['tabs', ['Mobile\tCustomer Name', '9876543210\tAsha Patel']],
    ['Hindi headers', ['क्रम,नाम,मोबाइल नंबर', '1,Asha Patel,९८७६५४३२१०']],
    ['Gujarati headers', ['નામ,મોબાઇલ નં.', 'Asha Patel,૯૮૭૬૫૪૩૨૧૦']],
    ['no header', ['1,Asha Patel,98765 43210']],
    ['unknown headers', ['Name,Reach at', 'Asha Patel,98765 43210']],
    [
      'a header repeated on each page',
      ['Name,Mobile', 'Asha Patel,9876543210', 'Name,Mobile'],
    ],
    [
      'a serial number called Client No',
      ['Client No,Client,Mobile', '7,Asha Patel,9876543210'],
    ],
    ['a separate surname', ['Name,Surname,Mobile', 'Asha,Patel,9876543210']],
  ])('reads a sheet with %s', async (_, lines) => {
    expect(await parseLines(...lines)).toMatchObject({
      clients: [ASHA],
      errors: [],
    });
  });

  it.each([
    [
      'UTF-8 with a byte order mark',
      (text: string) => Buffer.from(`\uFEFF${text}`),
    ],
    ['UTF-16', (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['Windows-1252', (text: string) => Buffer.from(text, 'latin1')],
  ])('decodes %s', async (_, encodeText) => {
    const { clients } = await parseBytes(
      encodeText('Name,Mobile\nRenée,9876543210'),
    );

    expect(clients).toMatchObject([{ name: 'Renée' }]);
  });

  it('reads a Google Contacts export', async () => {
    const result = await parseLines(
      'First Name,Middle Name,Last Name,Birthday,Labels,Phone 1 - Label,Phone 1 - Value,Phone 2 - Value',
      'Asha,,Patel,--03-22,VIP ::: * myContacts,Home,0261 2345678 ::: +91 98765 43210,',
    );

    expect(result).toMatchObject({
      clients: [{ ...ASHA, dob: null, tags: ['VIP'] }],
      errors: [],
    });
  });

  it('gives a policy in a row without a name to the client above it', async () => {
    const { clients } = await parseLines(
      'Name,Mobile,Policy No',
      'Asha Patel,9876543210,111',
      ',,222',
    );

    expect(clients).toMatchObject([
      { policies: [{ policyNo: '111' }, { policyNo: '222' }] },
    ]);
  });
});

describe('values', () => {
  it.each([
    '9876543210.0',
    "'+919876543210",
    '="09876543210"',
    '0261-2345678 / 98765 43210',
  ])('reads the phone number %s', async phone => {
    const { clients } = await parseBytes(
      encodeCsv([
        ['Name', 'Mobile'],
        ['Asha Patel', phone],
      ]),
    );

    expect(clients).toMatchObject([ASHA]);
  });

  it.each([
    [{ 'Sum Assured': '₹1,00,000' }, { sumAssured: 100_000 }],
    [{ 'Sum Assured (lakh)': '2.5' }, { sumAssured: 250_000 }],
    [
      { Premium: 'Rs. 18,400.50', Mode: 'Hly' },
      { premium: 18_400.5, mode: 'half' },
    ],
    [
      { 'Pol. No.': '012345678', Mode: 'QLY' },
      { policyNo: '012345678', mode: 'quarterly' },
    ],
    [
      { Plan: 'Umang', DOC: '28/08/15', FUP: '28/02/2027' },
      { startDate: '2015-08-28', nextDue: '2027-02-28' },
    ],
    [
      { Plan: 'Umang', Status: 'In force', 'Maturity Date': '28-Aug-45' },
      { status: 'active', maturityDate: '2045-08-28', startDate: null },
    ],
  ])('reads the policy columns %j', async (columns, expectedPolicy) => {
    expect(await parseColumns(columns)).toMatchObject({
      policy: expectedPolicy,
      errors: [],
    });
  });

  it('creates no policy for a row whose policy cells are blank markers', async () => {
    expect(
      await parseColumns({ 'Policy No': 'NA', Premium: '-' }),
    ).toMatchObject({ policy: undefined, errors: [] });
  });
});

describe('row errors', () => {
  it.each([
    ['scientificPhone', 'Rohit,9.87654E+09'],
    ['invalidPhone', 'Rohit,12345'],
    ['invalidPhone', 'Rohit,987654321.0'],
    ['missingPhone', 'Rohit,'],
    ['missingName', ',9825012345'],
    ['unreadableName', '???? ????,9825012345'],
    ['longName', `${'x'.repeat(101)},9825012345`],
    ['extraCells', 'Rohit,9825012345,1,00,000'],
  ])(
    'reports %s with its row number and keeps the other rows',
    async (code, line) => {
      const result = await parseLines(
        'Name,Mobile,Premium',
        '',
        line,
        'Asha Patel,9876543210',
      );

      expect(result).toMatchObject({
        clients: [ASHA],
        errors: [{ code, rowNumber: 3 }],
      });
    },
  );

  it.each([
    ['invalidDate', { DOB: '31/02/1990' }],
    ['otherDateOrder', { DOB: '12/25/1990' }],
    ['invalidValue', { Plan: 'Umang', Premium: '18.400' }],
    ['invalidValue', { Plan: 'Umang', Premium: '-500' }],
    ['scientificNumber', { Plan: 'Umang', 'Policy No': '1.23457E+13' }],
    ['shortenedText', { Notes: 'x'.repeat(2001) }],
  ])('reports %s and keeps the client', async (code, columns) => {
    expect(await parseColumns(columns)).toMatchObject({
      client: { ...ASHA, dob: null },
      errors: [{ code }],
    });
  });
});

describe('file errors', () => {
  it.each([
    ['empty', Buffer.from('')],
    ['empty', Buffer.from('Name,Mobile\n')],
    ['missingColumns', Buffer.from('Name,City\nAsha,Surat')],
    [
      'unbalancedQuote',
      Buffer.from('Name,Mobile\n"Asha,9876543210\nRohit,9825012345'),
    ],
    ['unsupportedFormat', Buffer.from('%PDF-1.7')],
    ['legacyWorkbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['damagedWorkbook', buildWorkbook({ Clients: [['Name']] }).slice(0, 200)],
  ])('reports %s', async (code, bytes) => {
    expect(await parseBytes(bytes)).toMatchObject({
      clients: [],
      errors: [{ code }],
    });
  });

  it('names the limit of 10 MB', async () => {
    const { errors } = await parseBytes(new Uint8Array(10 * 1024 * 1024 + 1));

    expect(errors).toMatchObject([
      { message: expect.stringContaining('10 MB') },
    ]);
  });

  it('names the limit of 20,000 rows', async () => {
    const { errors } = await parseBytes(encodeCsv(buildAgentSheet(20_001)));

    expect(errors).toMatchObject([
      { message: expect.stringContaining('20000 rows') },
    ]);
  });

  it('resolves for a valid file with any bytes overwritten', async () => {
    const files = [
      encodeCsv(buildAgentSheet(3)),
      buildWorkbook({ Clients: buildAgentSheet(3) }),
    ];
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
      minLength: 1,
      maxLength: 10,
    });

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...files),
        edits,
        async (file, byteEdits) => {
          const bytes = Uint8Array.from(file);
          byteEdits.forEach(
            ([index, byte]) => (bytes[index % bytes.length] = byte),
          );
          const { clients, errors } = await parseBytes(bytes);
          expect(clients.length + errors.length).toBeGreaterThan(0);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});
