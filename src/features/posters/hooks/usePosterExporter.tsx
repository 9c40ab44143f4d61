import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptureImage, useViewExporter } from '../../../components/capture';
import { useLatest } from '../../../hooks/useLatest';
import { usePlatform } from '../../../platform/context';
import type { SharedFile } from '../../../platform/types';
import { useAccountGetter } from '../../../services/account';
import { createExportPath } from '../../../services/exportFiles';
import { useMediaCache } from '../../../services/mediaCache';
import { posterColors } from '../../../theme';
import { loadBrand } from '../../brand';
import { PosterOverlay } from '../components/PosterOverlay';
import { assertArnForFundMaterial } from '../exportErrors';
import { getCanvas, type PosterBase } from '../posterBase';
import { pickSettings, type PosterSettings } from '../posterSettings';
import { usePosterStyle } from './usePosterStyle';

/** Settings that are left out come from the remembered style. */
type PosterRequest = PosterBase & Partial<PosterSettings>;

/**
 * Returns a function that renders a branded PNG at the template's size into a temporary file.
 * It needs a brand kit, and stores no Creation. Pass a rejection to `showExportError`.
 */
export function usePosterExporter(): (
  request: PosterRequest,
) => Promise<SharedFile> {
  const { fileSystem } = usePlatform();
  const exportView = useViewExporter();
  const mediaCache = useMediaCache();
  const getAccount = useAccountGetter();
  const posterStyleRef = useLatest(usePosterStyle()[0]);

  return useCallback(
    async request => {
      const account = getAccount();
      const brand = await loadBrand(account, fileSystem);
      const canvas = getCanvas(request);
      assertArnForFundMaterial(canvas, brand);
      const settings = pickSettings({
        ...posterStyleRef.current,
        heading: null,
        message: null,
        ...request,
      });
      const artworkPath = request.picture
        ? request.picture.path
        : await mediaCache.getFile(request.template.mediaUrl);
      const path = await createExportPath(fileSystem, account, 'png');
      await exportView({
        width: canvas.width,
        height: canvas.height,
        path,
        render: scale => (
          <View style={styles.poster} collapsable={false}>
            <CaptureImage
              uri={fileSystem.getUri(artworkPath)}
              isFullResolution
              style={StyleSheet.absoluteFill}
            />
            <PosterOverlay
              canvas={canvas}
              brand={brand}
              settings={settings}
              scale={scale}
            />
          </View>
        ),
      });
      return { path, mimeType: 'image/png' };
    },
    [exportView, fileSystem, getAccount, mediaCache, posterStyleRef],
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, backgroundColor: posterColors.paper },
});
