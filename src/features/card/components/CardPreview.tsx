import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, radii, SCREEN_GUTTER, spacing } from '../../../theme';
import type { CardContent } from '../cardContent';
import type { CardDesign } from './designs';
import { getCardSize, VisitingCard } from './VisitingCard';

const HEIGHT_FRACTION = 0.4;

interface CardPreviewProps {
  design: CardDesign;
  content: CardContent;
}

/** Has one height for every design, so that the controls below it stay still. */
export function CardPreview({
  design,
  content,
}: CardPreviewProps): ReactElement {
  const { t } = useTranslation('card');
  const styles = useStyles();
  const window = useWindowDimensions();
  const height = window.height * HEIGHT_FRACTION;
  const size = getCardSize(design, content.brand);
  const scale = Math.min(
    (window.width - 2 * SCREEN_GUTTER) / size.width,
    (height - 2 * spacing.md) / size.height,
  );
  return (
    <View style={[styles.previewArea, { minHeight: height }]}>
      <View
        accessible
        role="img"
        aria-label={t('preview', { name: content.brand.name })}
        style={styles.frame}
      >
        <VisitingCard design={design} content={content} scale={scale} />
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
    backgroundColor: colors.mutedFill,
  },
  frame: {
    borderRadius: radii.sm,
    overflow: 'hidden',
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
}));
