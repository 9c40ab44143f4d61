import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextLines } from '../../../../components/capture';
import type { PixelSize } from '../../../../platform/types';
import { posterColors } from '../../../../theme';
import { FUND_DISTRIBUTOR_TAGLINE } from '../../../brand';
import { PIXELS_PER_INCH } from '../designs/formats';
import { useCanvasScale } from './canvas';

/** AMFI requires at least 12 pt on a printed card. */
const FONT_SIZE = Math.ceil((12 / 72) * PIXELS_PER_INCH);
const LINE_HEIGHT = 100;
const VERTICAL_PADDING = 22;

/** On a portrait card, the first word takes a line of its own. */
function listLines({ width, height }: PixelSize): string[] {
  const [firstWord = '', ...otherWords] = FUND_DISTRIBUTOR_TAGLINE.split(' ');
  return width > height
    ? [FUND_DISTRIBUTOR_TAGLINE]
    : [firstWord, otherWords.join(' ')];
}

export function getTaglineBandHeight(designSize: PixelSize): number {
  return listLines(designSize).length * LINE_HEIGHT + 2 * VERTICAL_PADDING;
}

interface TaglineBandProps {
  designSize: PixelSize;
  color: string;
}

/** The prescribed tagline of a fund distributor. At that size it needs the card's whole width. */
export function TaglineBand({
  designSize,
  color,
}: TaglineBandProps): ReactElement {
  const scale = useCanvasScale();
  const { width } = designSize;
  const height = getTaglineBandHeight(designSize);
  const lines = listLines(designSize);
  return (
    <View
      style={[styles.band, { height: height * scale, backgroundColor: color }]}
    >
      <TextLines
        layout={{
          lines,
          fontSize: FONT_SIZE,
          lineHeight: LINE_HEIGHT,
          width,
          height,
        }}
        width={width}
        weight={400}
        color={posterColors.paper}
        align="center"
        scale={scale}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  band: { justifyContent: 'center' },
});
