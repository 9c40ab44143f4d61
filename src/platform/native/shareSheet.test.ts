import Share from 'react-native-share';
import { setOperatingSystem } from '../../../test/support/setOperatingSystem';
import { shareSheet } from './shareSheet';

jest.mock('react-native-fs', () =>
  require('../../../test/support/nativeFileSystemMock'),
);
jest.mock('react-native-share', () => ({
  // Like the library, this rejects a cancellation unless failOnCancel is false.
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  }),
}));

const poster = { path: 'documents/poster.png', mimeType: 'image/png' } as const;

it('shares a stored file as a file URI with its MIME type and caption', async () => {
  await shareSheet.shareFile(poster, 'Happy Diwali');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///app/Documents/documents/poster.png',
    type: 'image/png',
    message: 'Happy Diwali',
    failOnCancel: false,
  });
});

it('sends no text item with an empty caption', async () => {
  await shareSheet.shareFile(poster, '');

  expect(jest.mocked(Share.open).mock.lastCall?.[0]).not.toHaveProperty(
    'message',
  );
});

it('resolves when the user cancels', async () => {
  await expect(shareSheet.shareText('Hello')).resolves.toBeUndefined();
});

it.each([
  ['android', true],
  ['ios', false],
] as const)('on %s reports caption support as %s', (name, isSupported) => {
  setOperatingSystem(name);

  expect(shareSheet.supportsCaption).toBe(isSupported);
});
