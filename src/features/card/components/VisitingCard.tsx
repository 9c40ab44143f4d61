import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardContent } from '../cardContent';
import type { CardDesign } from './designs';
import { CanvasScaleContext } from './parts/canvas';

interface VisitingCardProps {
  design: CardDesign;
  content: CardContent;
  /** Display units per image pixel. */
  scale: number;
}

/** The same drawing serves the thumbnail, the preview and the export. */
export function VisitingCard({
  design: { size, Layout },
  content,
  scale,
}: VisitingCardProps): ReactElement {
  return (
    <View
      collapsable={false}
      aria-hidden
      style={[
        styles.card,
        { width: size.width * scale, height: size.height * scale },
      ]}
    >
      <CanvasScaleContext.Provider value={scale}>
        <Layout {...content} />
      </CanvasScaleContext.Provider>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
