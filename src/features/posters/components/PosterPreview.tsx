import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Template } from '../../../api/endpoints/templates';
import { radii } from '../../../theme';
import { useBrand, useSampleBrand } from '../../brand';
import { usePosterStyle } from '../hooks/usePosterStyle';
import type { PosterSettings } from '../posterSettings';
import { PosterOverlay } from './PosterOverlay';
import { TemplateArtwork } from './TemplateArtwork';

/** Above this display width a thumbnail would look soft. */
const MAX_THUMBNAIL_WIDTH = 240;

interface PosterPreviewProps extends Partial<PosterSettings> {
  template: Template;
  /** Display width. */
  width: number;
}

/** A template with the user's brand, in the remembered style unless one is given. Decorative. */
export const PosterPreview = memo(function PosterPreviewView({
  template,
  width,
  ...settings
}: PosterPreviewProps): ReactElement {
  const sampleBrand = useSampleBrand();
  const brand = useBrand() ?? sampleBrand;
  const [posterStyle] = usePosterStyle();
  const scale = width / template.width;
  return (
    <View
      style={[styles.frame, { width, height: template.height * scale }]}
      aria-hidden
    >
      <TemplateArtwork
        template={template}
        isFullSize={
          width > MAX_THUMBNAIL_WIDTH && template.mediaType === 'image'
        }
      />
      <PosterOverlay
        canvas={template}
        brand={brand}
        settings={{ ...posterStyle, heading: null, message: null, ...settings }}
        scale={scale}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md, overflow: 'hidden' },
});
