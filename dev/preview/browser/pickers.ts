import type {
  DocumentPicker,
  FilePath,
  ImagePicker,
  PickImageRequest,
  PixelSize,
} from '../../../src/platform/types';
import type { BlobFileSystem } from '../../stand-ins/blobFileSystem';
import type { DeviceServices } from '../../stand-ins/deviceServices';

function chooseFile(acceptedTypes: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Crops to the centre and scales down. Decoding applies the EXIF orientation, and encoding drops the metadata. */
async function resizeImage(
  file: File,
  { shape, maxPixelLength }: PickImageRequest,
): Promise<PixelSize & { blob: Blob }> {
  const bitmap = await createImageBitmap(file);
  const shortLength = Math.min(bitmap.width, bitmap.height);
  const crop =
    shape === 'square' ? { width: shortLength, height: shortLength } : bitmap;
  const scale = Math.min(1, maxPixelLength / Math.max(crop.width, crop.height));
  const width = Math.round(crop.width * scale);
  const height = Math.round(crop.height * scale);

  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext('2d')
    ?.drawImage(
      bitmap,
      (width - bitmap.width * scale) / 2,
      (height - bitmap.height * scale) / 2,
      bitmap.width * scale,
      bitmap.height * scale,
    );
  const type = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
  return { width, height, blob: await canvas.convertToBlob({ type }) };
}

/** The browser's file dialog stands in for the camera, the gallery and the document picker. */
export function createPickers(
  fileSystem: BlobFileSystem,
  services: DeviceServices,
): { imagePicker: ImagePicker; documentPicker: DocumentPicker } {
  async function storePickedBlob(blob: Blob): Promise<string> {
    const path: FilePath = `cache/picked/${crypto.randomUUID()}`;
    await fileSystem.writeBlob(path, blob);
    return fileSystem.getUri(path);
  }

  return {
    imagePicker: {
      async pickImage(request) {
        if (!services.isImageSourceAllowed(request.source)) {
          return { status: 'denied' };
        }
        const file = await chooseFile('image/*');
        if (!file) {
          return { status: 'cancelled' };
        }
        const { blob, ...size } = await resizeImage(file, request);
        const uri = await storePickedBlob(blob);
        return {
          status: 'picked',
          image: { ...size, uri, mimeType: blob.type, byteCount: blob.size },
        };
      },
    },
    documentPicker: {
      async pickDocument() {
        const file = await chooseFile('');
        if (!file) {
          return null;
        }
        const uri = await storePickedBlob(new Blob([await file.arrayBuffer()]));
        return { uri, fileName: file.name, byteCount: file.size };
      },
      saveDocument: services.saveDocument,
    },
  };
}
