import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PixelSize } from '../../../platform/types';
import type { Brand } from '../../brand';
import type { CardContent } from '../cardContent';
import type { CardDesign } from './designs';
import { CanvasScaleContext } from './parts/canvas';
import { getTaglineBandHeight, TaglineBand } from './parts/TaglineBand';

interface VisitingCardProps {
  design: CardDesign;
  content: CardContent;
  /** Display units per image pixel. */
  scale: number;
}

/** A fund distributor's card is taller than its design, by the band with the tagline. */
export function getCardSize({ size }: CardDesign, { arn }: Brand): PixelSize {
  return {
    width: size.width,
    height: size.height + (arn ? getTaglineBandHeight(size) : 0),
  };
}

/** The same drawing serves the thumbnail, the preview and the export. */
export function VisitingCard({
  design: { size, Layout },
  content,
  scale,
}: VisitingCardProps): ReactElement {
  return (
    <View collapsable={false} aria-hidden style={{ width: size.width * scale }}>
      <CanvasScaleContext.Provider value={scale}>
        <View style={[styles.layout, { height: size.height * scale }]}>
          <Layout {...content} />
        </View>
        {content.brand.arn !== '' && (
          <TaglineBand designSize={size} color={content.brand.color} />
        )}
      </CanvasScaleContext.Provider>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { overflow: 'hidden' },
});
