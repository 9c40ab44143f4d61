import { generatePDF } from 'react-native-html-to-pdf';
import NativePrint from 'react-native-print';
import { files } from '../../../test/support/nativeFileSystemMock';
import { printer } from './printer';

jest.mock('react-native-fs', () =>
  require('../../../test/support/nativeFileSystemMock'),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-print', () => ({ print: jest.fn() }));

it('renders a white A4 PDF and moves it to the requested path', async () => {
  files.set('/tmp/output.pdf', Buffer.from('%PDF'));
  jest.mocked(generatePDF).mockResolvedValue({ filePath: '/tmp/output.pdf' });

  await printer.createPdf('<p>Report</p>', 'cache/report.pdf');

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({
      html: '<p>Report</p>',
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
    }),
  );
  expect([...files.keys()]).toEqual(['/app/Caches/cache/report.pdf']);
});

it('prints from a plain path', async () => {
  await printer.printPdf('documents/form.pdf');

  expect(NativePrint.print).toHaveBeenCalledWith({
    filePath: '/app/Documents/documents/form.pdf',
    jobName: 'form.pdf',
  });
});
