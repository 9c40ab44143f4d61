import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PERMISSIONS, request } from 'react-native-permissions';
import { setOperatingSystem } from '../../../test/support/setOperatingSystem';
import { mediaLibrary } from './mediaLibrary';

jest.mock('react-native-fs', () =>
  require('../../../test/support/nativeFileSystemMock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const video = { path: 'cache/greeting.mp4', mimeType: 'video/mp4' } as const;

beforeEach(() => jest.clearAllMocks());

it.each([29, 33, 36])(
  'saves without a permission on Android API level %s',
  async apiLevel => {
    setOperatingSystem('android', apiLevel);

    expect(await mediaLibrary.saveFile(video)).toBe('saved');

    expect(request).not.toHaveBeenCalled();
    expect(CameraRoll.saveAsset).toHaveBeenCalledWith(
      'file:///app/Caches/cache/greeting.mp4',
      { type: 'video', album: 'Pehchaan' },
    );
  },
);

it('saves nothing when Android 9 denies the storage permission', async () => {
  setOperatingSystem('android', 28);
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await mediaLibrary.saveFile(video)).toBe('denied');

  expect(request).toHaveBeenCalledWith(
    PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
  );
  expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
});

it('saves outside any album with limited access on iOS', async () => {
  setOperatingSystem('ios');
  jest.mocked(request).mockResolvedValueOnce('limited');

  await mediaLibrary.saveFile({
    path: 'cache/poster.png',
    mimeType: 'image/png',
  });

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(expect.any(String), {
    type: 'photo',
  });
});
