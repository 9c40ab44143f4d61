import { files } from '../../../test/support/nativeFileSystemMock';
import { fileSystem } from './fileSystem';

jest.mock('react-native-fs', () =>
  require('../../../test/support/nativeFileSystemMock'),
);

it('resolves a stored path against the current container', () => {
  expect(fileSystem.getUri('documents/a/poster.png')).toBe(
    'file:///app/Documents/documents/a/poster.png',
  );
  expect(fileSystem.getUri('cache/poster.png')).toBe(
    'file:///app/Caches/cache/poster.png',
  );
});

it('reads a file whose name needs percent-encoding through its URI', async () => {
  const path = 'documents/આશા #1 100%.txt';
  await fileSystem.writeText(path, 'AB');

  expect(fileSystem.getUri(path)).toMatch(/%20%231%20100%25\.txt$/);
  expect(await fileSystem.readBytes(fileSystem.getUri(path))).toEqual(
    Uint8Array.of(65, 66),
  );
});

it('replaces a file, also under concurrent writes', async () => {
  await Promise.all([
    fileSystem.writeText('documents/a/note.txt', 'first'),
    fileSystem.writeText('documents/a/note.txt', 'दूसरा'),
  ]);

  expect(await fileSystem.readText('documents/a/note.txt')).toBe('दूसरा');
  expect(files.size).toBe(1);
});

it('keeps the previous file when a copy fails', async () => {
  await fileSystem.writeText('documents/photo.jpg', 'previous');

  await expect(
    fileSystem.copyFile('file:///missing.jpg', 'documents/photo.jpg'),
  ).rejects.toThrow('ENOENT');

  expect(await fileSystem.readText('documents/photo.jpg')).toBe('previous');
});

it('lists files recursively with relative paths', async () => {
  await fileSystem.writeText('cache/media/a.txt', 'a');
  await fileSystem.writeText('cache/media/nested/b.txt', 'bb');

  expect(await fileSystem.listFiles('cache/media')).toEqual([
    { path: 'cache/media/a.txt', byteCount: 1, modifiedTime: 1000 },
    { path: 'cache/media/nested/b.txt', byteCount: 2, modifiedTime: 1000 },
  ]);
});

it('lists no files for a missing directory', async () => {
  expect(await fileSystem.listFiles('cache/missing')).toEqual([]);
});

it('removes a directory tree, and accepts a second removal', async () => {
  await fileSystem.writeText('documents/account/a.txt', 'a');

  await Promise.all([
    fileSystem.removePath('documents/account'),
    fileSystem.removePath('documents/account'),
  ]);

  expect(await fileSystem.hasFile('documents/account/a.txt')).toBe(false);
});

it('appends a file to a form by URI, name and type', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append');

  await fileSystem.appendFormFile(form, {
    name: 'file',
    path: 'documents/logo.png',
    mimeType: 'image/png',
  });

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///app/Documents/documents/logo.png',
    name: 'logo.png',
    type: 'image/png',
  });
});
