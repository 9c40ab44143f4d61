import ImageCropPicker from 'react-native-image-crop-picker';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import { lightColors } from '../../theme';
import type { ImagePicker, PickImageRequest, PickImageResult } from '../types';
import { getErrorCode } from './errorCode';
import { storePickedFile } from './fileSystem';
import { requestCapability } from './permissions';

// Leaves room to zoom in on the crop screen, without decoding a full camera frame there.
const CROP_SOURCE_PIXEL_LENGTH = 2400;
// Below 1, the picker re-encodes the image, which drops its GPS data.
const JPEG_QUALITY = 0.9;

async function cropImage(
  uri: string,
  { maxPixelLength, cropTitle }: PickImageRequest,
): Promise<PickImageResult> {
  try {
    const { path, width, height, mime, size } =
      await ImageCropPicker.openCropper({
        path: uri,
        mediaType: 'photo',
        width: maxPixelLength,
        height: maxPixelLength,
        // Below 1, Android compresses a second copy and leaves the first in its external files.
        compressImageQuality: 1,
        cropperToolbarTitle: cropTitle,
        cropperActiveWidgetColor: lightColors.primary,
      });
    const croppedUri = await storePickedFile(path);
    // Removes the crop screen's intermediate file.
    await ImageCropPicker.clean().catch(() => undefined);
    return {
      status: 'picked',
      image: {
        uri: croppedUri,
        width,
        height,
        mimeType: mime,
        byteCount: size,
      },
    };
  } catch (error) {
    switch (getErrorCode(error)) {
      case 'E_PICKER_CANCELLED':
        return { status: 'cancelled' };
      // The library asks for the storage permission up to Android 10.
      case 'E_NO_LIBRARY_PERMISSION':
        return { status: 'denied' };
      default:
        throw error;
    }
  }
}

function convertAsset(
  uri: string,
  { width = 0, height = 0, fileSize = 0, type }: Asset,
): PickImageResult {
  // iOS reports `image/jpg`, and Android re-encodes every format except PNG as JPEG.
  const mimeType = type === 'image/png' ? type : 'image/jpeg';
  return {
    status: 'picked',
    image: { uri, width, height, mimeType, byteCount: fileSize },
  };
}

/** The gallery is the system photo picker, which needs no permission. */
export const imagePicker: ImagePicker = {
  async pickImage(request) {
    const { source, shape, maxPixelLength } = request;
    if (source === 'camera' && !(await requestCapability('camera'))) {
      return { status: 'denied' };
    }
    const pixelLength =
      shape === 'square' ? CROP_SOURCE_PIXEL_LENGTH : maxPixelLength;
    const options: OptionsCommon = {
      mediaType: 'photo',
      maxWidth: pixelLength,
      maxHeight: pixelLength,
      quality: JPEG_QUALITY,
      // Converts HEIC, which the server cannot decode.
      assetRepresentationMode: 'compatible',
    };
    const response = await (source === 'camera'
      ? launchCamera(options)
      : launchImageLibrary(options));

    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    if (
      response.errorCode === 'permission' ||
      response.errorCode === 'camera_unavailable'
    ) {
      return { status: 'denied' };
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      throw new Error(
        `The image picker failed: ${response.errorMessage ?? response.errorCode}`,
      );
    }
    const uri = await storePickedFile(asset.uri);
    return shape === 'square'
      ? cropImage(uri, request)
      : convertAsset(uri, asset);
  },
};
