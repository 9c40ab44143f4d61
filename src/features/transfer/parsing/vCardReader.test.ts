import { parseClientFile } from '../parseClientFile';

const ASHA = { name: 'Asha Patel', phone: '+919876543210' };

const parseLines = (...lines: string[]) =>
  parseClientFile({
    fileName: 'contacts.vcf',
    bytes: Buffer.from(lines.join('\r\n')),
  });

const buildCard = (version: string, ...properties: string[]) => [
  'BEGIN:VCARD',
  `VERSION:${version}`,
  ...properties,
  'END:VCARD',
];

it('reads a quoted-printable name that version 2.1 wraps inside a character', async () => {
  const card = buildCard(
    '2.1',
    'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E0=AA=86=E0=AA=',
    '=B6=E0=AA=BE',
    'TEL;CELL;PREF:9876543210',
  );

  expect((await parseLines(...card)).clients).toMatchObject([
    { name: 'આશા', phone: ASHA.phone },
  ]);
});

it('unfolds and unescapes version 3.0', async () => {
  const card = buildCard(
    '3.0',
    'FN:Shah\\, Patel\\;',
    '  Sons',
    'item1.TEL:98765 43210',
    'ADR;TYPE=HOME:;;1\\; Ring Road;Surat;;;',
    'BDAY:1984-03-22',
  );

  expect((await parseLines(...card)).clients).toMatchObject([
    { name: 'Shah, Patel; Sons', city: 'Surat', dob: '1984-03-22' },
  ]);
});

it('reads the URI number and basic dates of version 4.0', async () => {
  const card = buildCard(
    '4.0',
    'N:Patel;Asha;;;',
    'TEL;VALUE=uri;TYPE="voice,cell":tel:+91-98765-43210',
    'BDAY:19840322',
    'ANNIVERSARY:20090808T1430-0500',
  );

  expect((await parseLines(...card)).clients).toMatchObject([
    { ...ASHA, dob: '1984-03-22', anniversaryDate: '2009-08-08' },
  ]);
});

it('prefers the mobile number to an earlier fax or home number', async () => {
  const card = buildCard(
    '3.0',
    'FN:Asha Patel',
    'TEL;TYPE=FAX:9000000001',
    'TEL;TYPE=HOME:7926543210',
    'TEL;TYPE=CELL:9876543210',
  );

  expect((await parseLines(...card)).clients).toMatchObject([ASHA]);
});

it('reports a truncated card and keeps the others', async () => {
  const result = await parseLines(
    ...buildCard('3.0', 'FN:Asha Patel', 'TEL:9876543210'),
    'BEGIN:VCARD',
    'VERSION:3.0',
    'FN:Roh',
  );

  expect(result).toMatchObject({
    clients: [ASHA],
    errors: [{ code: 'unreadableCard', rowNumber: 2 }],
  });
});
