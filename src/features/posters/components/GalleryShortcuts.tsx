import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, showSaveError } from '../../../components/common';
import { usePlatform } from '../../../platform/context';
import type { PickedImage } from '../../../platform/types';
import { useAccountGetter } from '../../../services/account';
import { useAccountGate } from '../../auth';
import { PermissionDialog, useImagePicker } from '../../brand';

const MAX_PICTURE_PIXEL_LENGTH = 2400;

export function GalleryShortcuts(): ReactElement {
  const { t } = useTranslation(['posters', 'common']);
  const navigation = useNavigation();
  const { fileSystem } = usePlatform();
  const { requireBrand } = useAccountGate();
  const getAccount = useAccountGetter();

  async function openEditor({
    uri,
    mimeType,
    width,
    height,
  }: PickedImage): Promise<void> {
    const directory = `${getAccount().fileDirectory}/picked` as const;
    const path =
      `${directory}/picture-${Date.now()}.${mimeType === 'image/png' ? 'png' : 'jpg'}` as const;
    try {
      await fileSystem.removePath(directory);
      await fileSystem.copyFile(uri, path);
      navigation.navigate('Editor', { picture: { path, width, height } });
    } catch {
      showSaveError();
    }
  }

  const picker = useImagePicker(openEditor);

  async function pickPicture(): Promise<void> {
    if (await requireBrand()) {
      await picker.pickImage({
        source: 'gallery',
        shape: 'original',
        maxPixelLength: MAX_PICTURE_PIXEL_LENGTH,
      });
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="tinted"
          size="small"
          icon="image-outline"
          label={t('gallery.ownPicture')}
          onPress={pickPicture}
        />
        <Button
          variant="tinted"
          size="small"
          icon="albums-outline"
          label={t('creations.title')}
          onPress={() => navigation.navigate('Creations')}
        />
      </ButtonRow>
      <PermissionDialog picker={picker} />
    </>
  );
}
