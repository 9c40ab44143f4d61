import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/common';
import { usePlatform } from '../../../platform/context';
import type {
  ImageSource,
  PickedImage,
  PickImageRequest,
} from '../../../platform/types';

type ImageRequest = Omit<PickImageRequest, 'cropTitle'>;

export interface ImagePickerState {
  /** The source whose permission was denied, until the user chooses what to do. */
  deniedSource: ImageSource | null;
  pickImage(request: ImageRequest): Promise<void>;
  retryFrom(source: ImageSource): Promise<void>;
  dismissDenial(): void;
}

/** Render a `PermissionDialog` with the returned state. */
export function useImagePicker(
  onPicked: (image: PickedImage) => void,
): ImagePickerState {
  const { t } = useTranslation('brand');
  const { imagePicker } = usePlatform();
  const [deniedRequest, setDeniedRequest] = useState<ImageRequest | null>(null);

  async function pickImage(request: ImageRequest): Promise<void> {
    setDeniedRequest(null);
    try {
      const result = await imagePicker.pickImage({
        ...request,
        cropTitle: t('image.cropTitle'),
      });
      if (result.status === 'picked') {
        onPicked(result.image);
      } else if (result.status === 'denied') {
        setDeniedRequest(request);
      }
    } catch {
      showToast(t('image.unsupported'), { tone: 'error' });
    }
  }

  return {
    deniedSource: deniedRequest?.source ?? null,
    pickImage,
    async retryFrom(source) {
      if (deniedRequest) {
        await pickImage({ ...deniedRequest, source });
      }
    },
    dismissDenial: () => setDeniedRequest(null),
  };
}
