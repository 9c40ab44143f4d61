import { buildAgentSheet } from '../../../../test/support/agentSheet';
import { buildWorkbook } from '../../../../test/support/workbook';
import { parseClientFile } from '../parseClientFile';

const ASHA = { name: 'Asha Patel', phone: '+919876543210' };

const parseBytes = (bytes: Uint8Array, fileName = 'clients.xlsx') =>
  parseClientFile({ fileName, bytes });

it('reads number and date cells from the first sheet that has clients', async () => {
  const workbook = buildWorkbook({
    Notes: [['Targets for this year'], ['Fifty policies']],
    Clients: [
      ['Client list'],
      [],
      ['Name', null, 'Mobile', 'DOB'],
      ['Asha Patel', null, 9876543210, { excelSerial: 30_763 }],
    ],
  });

  expect(await parseBytes(workbook, 'no-extension')).toMatchObject({
    clients: [{ ...ASHA, dob: '1984-03-22' }],
    errors: [],
  });
});

it('reads a sheet above 512 KB without a Web Worker', async () => {
  const { clients } = await parseBytes(
    buildWorkbook({ Clients: buildAgentSheet(2000) }),
  );

  expect(clients).toHaveLength(2000);
});
