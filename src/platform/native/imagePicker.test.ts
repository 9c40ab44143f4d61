import ImageCropPicker, { type Image } from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { files } from '../../../test/support/nativeFileSystemMock';
import { imagePicker } from './imagePicker';

jest.mock('react-native-fs', () =>
  require('../../../test/support/nativeFileSystemMock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-image-crop-picker', () => ({
  openCropper: jest.fn(),
  clean: jest.fn(async () => undefined),
}));

const photoRequest = {
  source: 'gallery',
  shape: 'square',
  maxPixelLength: 600,
  cropTitle: 'Crop',
} as const;
const pickedPngUri = expect.stringMatching(/\/cache\/picked\/.+\.png$/);
const logo = {
  uri: 'file:///tmp/logo.png',
  width: 600,
  height: 200,
  fileSize: 9000,
  type: 'image/png',
};

beforeEach(() => {
  jest.clearAllMocks();
  files.set('/tmp/logo.png', Buffer.from('PNG'));
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [logo] });
});

it('keeps a wide PNG whole, without the JPEG crop screen or a permission', async () => {
  const result = await imagePicker.pickImage({
    ...photoRequest,
    shape: 'original',
  });

  expect(result).toEqual({
    status: 'picked',
    image: {
      uri: pickedPngUri,
      width: 600,
      height: 200,
      byteCount: 9000,
      mimeType: 'image/png',
    },
  });
  expect(ImageCropPicker.openCropper).not.toHaveBeenCalled();
  expect(request).not.toHaveBeenCalled();
});

it('has the picker re-encode the image, which removes its GPS data', async () => {
  await imagePicker.pickImage({ ...photoRequest, shape: 'original' });

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 0.9, maxWidth: 600, maxHeight: 600 }),
  );
});

it('crops to a square and returns a file URI', async () => {
  files.set('/tmp/crop.jpg', Buffer.from('JPEG'));
  const croppedImage = {
    path: '/tmp/crop.jpg',
    width: 600,
    height: 600,
    mime: 'image/jpeg',
    size: 5000,
  };
  jest
    .mocked(ImageCropPicker.openCropper)
    .mockResolvedValue(croppedImage as Image);

  const result = await imagePicker.pickImage(photoRequest);

  expect(ImageCropPicker.openCropper).toHaveBeenCalledWith(
    expect.objectContaining({
      path: pickedPngUri,
      width: 600,
      height: 600,
      compressImageQuality: 1,
    }),
  );
  expect(result).toMatchObject({
    image: {
      uri: expect.stringMatching(/^file:.*\/cache\/picked\/.+\.jpg$/),
      byteCount: 5000,
    },
  });
});

it('does not open the camera without its permission', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(
    await imagePicker.pickImage({ ...photoRequest, source: 'camera' }),
  ).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('reports a cancelled picker', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage(photoRequest)).toEqual({
    status: 'cancelled',
  });
});

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('reports the crop error %s as %s', async (code, status) => {
  jest.mocked(ImageCropPicker.openCropper).mockRejectedValue({ code });

  expect(await imagePicker.pickImage(photoRequest)).toEqual({ status });
});

it('rejects with the message of any other picker failure', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(imagePicker.pickImage(photoRequest)).rejects.toThrow(
    'Unsupported file type',
  );
});
