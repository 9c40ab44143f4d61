import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common';
import { createStyles, radii, SCREEN_GUTTER, spacing } from '../../../theme';
import { useBrand } from '../../brand';
import { PosterPreview } from '../../posters';
import type { VideoDraft } from '../routes';
import { EndFrame } from './EndFrame';

const MAX_HEIGHT_FRACTION = 0.3;

/** The two parts of the video side by side, so that the user sees the end frame before sharing it. */
export function VideoStoryboard({
  template,
  settings,
}: VideoDraft): ReactElement {
  const { t } = useTranslation('video');
  const styles = useStyles();
  const brand = useBrand();
  const window = useWindowDimensions();
  const scale = Math.min(
    (window.width - 2 * SCREEN_GUTTER - spacing.md) / 2 / template.width,
    (window.height * MAX_HEIGHT_FRACTION) / template.height,
  );
  const width = template.width * scale;
  const captionProps = {
    variant: 'caption',
    tone: 'textOnTint',
    align: 'center',
  } as const;
  return (
    <View style={styles.previewArea}>
      <View style={styles.parts}>
        <View style={[styles.part, { width }]}>
          <PosterPreview template={template} width={width} {...settings} />
          <AppText {...captionProps}>{t('storyboard.video')}</AppText>
        </View>
        <View style={[styles.part, { width }]}>
          <View
            aria-hidden
            style={[styles.frame, { height: template.height * scale }]}
          >
            {brand && (
              <EndFrame
                canvas={template}
                brand={brand}
                settings={settings}
                scale={scale}
              />
            )}
          </View>
          <AppText {...captionProps}>{t('storyboard.endFrame')}</AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  previewArea: {
    flexGrow: 1,
    justifyContent: 'center',
    marginTop: -SCREEN_GUTTER,
    marginHorizontal: -SCREEN_GUTTER,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    backgroundColor: colors.mutedFill,
  },
  parts: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  part: { gap: spacing.sm },
  frame: { borderRadius: radii.md, overflow: 'hidden' },
}));
