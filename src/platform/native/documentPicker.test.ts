import { files } from '../../../test/support/nativeFileSystemMock';
import { documentPicker } from './documentPicker';

jest.mock('react-native-fs', () =>
  require('../../../test/support/nativeFileSystemMock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));

const { pick, keepLocalCopy, saveDocuments } = jest.requireMock(
  '@react-native-documents/picker',
);
const exportFile = { path: 'cache/clients.csv', mimeType: 'text/csv' } as const;

beforeEach(() =>
  pick.mockResolvedValue([
    { uri: 'content://drive/1', name: 'clients.csv', size: null },
  ]),
);

it('returns a local copy with the original name and its real size', async () => {
  files.set('/app/Caches/copy', Buffer.from('name,phone'));
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app/Caches/copy' },
  ]);

  expect(await documentPicker.pickDocument()).toEqual({
    uri: expect.stringContaining('file:///app/Caches/cache/picked/'),
    fileName: 'clients.csv',
    byteCount: 10,
  });
});

it("leaves no copy in the library's own directory", async () => {
  files.set('/app/Caches/copy', Buffer.from('name,phone'));
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app/Caches/copy' },
  ]);

  await documentPicker.pickDocument();

  expect(files.has('/app/Caches/copy')).toBe(false);
});

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space' }]);

  await expect(documentPicker.pickDocument()).rejects.toThrow('No space');
});

it('resolves to null when picking is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument()).toBeNull();
});

it('saves a copy under the same name and type', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  expect(await documentPicker.saveDocument(exportFile)).toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: ['file:///app/Caches/cache/clients.csv'],
    fileName: 'clients.csv',
    mimeType: 'text/csv',
    copy: true,
  });
});

it('rejects when the result of saving carries an error', async () => {
  saveDocuments.mockResolvedValue([{ error: 'Read-only' }]);

  await expect(documentPicker.saveDocument(exportFile)).rejects.toThrow(
    'Read-only',
  );
});

it('resolves to false when saving is cancelled', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.saveDocument(exportFile)).toBe(false);
});
