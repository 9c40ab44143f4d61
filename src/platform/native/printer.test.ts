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

it('converts simultaneous requests one after another', async () => {
  let activeCount = 0;
  let maxActiveCount = 0;
  jest.mocked(generatePDF).mockImplementation(async () => {
    maxActiveCount = Math.max(maxActiveCount, ++activeCount);
    await Promise.resolve();
    activeCount -= 1;
    files.set('/tmp/output.pdf', Buffer.from('%PDF'));
    return { filePath: '/tmp/output.pdf' };
  });

  await Promise.all([
    printer.createPdf('<p>English</p>', 'cache/en.pdf'),
    printer.createPdf('<p>Hindi</p>', 'cache/hi.pdf'),
  ]);

  expect(maxActiveCount).toBe(1);
});

it('prints from a plain path', async () => {
  await printer.printPdf('documents/form.pdf');

  expect(NativePrint.print).toHaveBeenCalledWith({
    filePath: '/app/Documents/documents/form.pdf',
    jobName: 'form.pdf',
  });
});
