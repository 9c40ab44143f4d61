import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePlatform } from '../../../../platform/context';
import {
  createStyles,
  posterColors,
  radii,
  SCREEN_GUTTER,
  spacing,
} from '../../../../theme';
import { useBrand, useSampleBrand } from '../../../brand';
import { usePosterText } from '../../hooks/usePosterText';
import { getCanvas, type PosterBase } from '../../posterBase';
import { trimText, type PosterStyle } from '../../posterSettings';
import { PosterOverlay } from '../PosterOverlay';
import { TemplateArtwork } from '../TemplateArtwork';

const MAX_HEIGHT_FRACTION = 0.41;

interface EditorPreviewProps {
  base: PosterBase;
  posterStyle: PosterStyle;
}

/** The only part of the preview that a keystroke renders. */
function TypedTextOverlay({
  posterStyle,
  ...overlayProps
}: Omit<ComponentProps<typeof PosterOverlay>, 'settings'> & {
  posterStyle: PosterStyle;
}): ReactElement {
  const { text } = usePosterText();
  return (
    <PosterOverlay
      {...overlayProps}
      settings={{ ...posterStyle, ...trimText(text) }}
    />
  );
}

export function EditorPreview({
  base,
  posterStyle,
}: EditorPreviewProps): ReactElement {
  const { t } = useTranslation('posters');
  const styles = useStyles();
  const { fileSystem } = usePlatform();
  const window = useWindowDimensions();
  const sampleBrand = useSampleBrand();
  const brand = useBrand() ?? sampleBrand;
  const canvas = getCanvas(base);
  const scale = Math.min(
    (window.width - 2 * SCREEN_GUTTER) / canvas.width,
    (window.height * MAX_HEIGHT_FRACTION) / canvas.height,
  );
  return (
    <View style={styles.previewArea}>
      <View
        accessible
        role="img"
        aria-label={t('editor.preview')}
        style={[
          styles.poster,
          canvas.photoZone && styles.circle,
          { width: canvas.width * scale, height: canvas.height * scale },
        ]}
      >
        {base.picture ? (
          <Image
            source={{ uri: fileSystem.getUri(base.picture.path) }}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <TemplateArtwork template={base.template} isFullSize />
        )}
        <TypedTextOverlay
          canvas={canvas}
          brand={brand}
          posterStyle={posterStyle}
          scale={scale}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  previewArea: {
    alignItems: 'center',
    // When the keyboard takes the space, the top is cut off and the user's text stays in view.
    flexShrink: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingVertical: spacing.md,
    backgroundColor: colors.mutedFill,
  },
  poster: {
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: posterColors.paper,
  },
  circle: { borderRadius: radii.pill },
}));
