import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CachedImage, useCachedFile } from '../../../services/mediaCache';
import {
  createStyles,
  posterColors,
  radii,
  SCREEN_GUTTER,
  spacing,
} from '../../../theme';
import { WALLPAPER_ASPECT_RATIO, type Wallpaper } from '../wallpapers';

const MIN_HEIGHT = 200;
/** The header, the resolution cards and the footer at a font scale of 1. */
const CONTROLS_HEIGHT = 400;
const HEIGHT_PER_FONT_SCALE = 200;
const BEZEL_WIDTH = 5;

/** The wallpaper in a phone's outline. The HD file covers the thumbnail once it has loaded. */
export function WallpaperPreview({
  wallpaper: { details },
}: {
  wallpaper: Wallpaper;
}): ReactElement {
  const { t } = useTranslation('wallpapers');
  const styles = useStyles();
  const window = useWindowDimensions();
  const { uri } = useCachedFile(details.files.hd.url);
  const height = Math.max(
    MIN_HEIGHT,
    window.height -
      CONTROLS_HEIGHT -
      (window.fontScale - 1) * HEIGHT_PER_FONT_SCALE,
  );
  return (
    <View style={styles.previewArea}>
      <View
        accessible
        role="img"
        aria-label={t('preview')}
        style={styles.bezel}
      >
        <View
          style={[
            styles.display,
            { width: height * WALLPAPER_ASPECT_RATIO, height },
          ]}
        >
          <CachedImage url={details.thumbUrl} style={StyleSheet.absoluteFill} />
          {uri && (
            <Image
              source={{ uri }}
              fadeDuration={0}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={styles.camera} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  previewArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -SCREEN_GUTTER,
    marginHorizontal: -SCREEN_GUTTER,
    paddingVertical: spacing.md,
    backgroundColor: colors.mutedFill,
  },
  bezel: {
    padding: BEZEL_WIDTH,
    borderRadius: radii.xxl + BEZEL_WIDTH,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: posterColors.ink,
  },
  display: {
    alignItems: 'center',
    borderRadius: radii.xxl,
    overflow: 'hidden',
  },
  camera: {
    width: 10,
    height: 10,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: posterColors.ink,
  },
}));
