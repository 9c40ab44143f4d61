import { useMemo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text } from 'react-native';
import { fontFamilies, type FontWeight } from '../../theme';
import { detectScript } from '../../utils/text';
import { fitText, type TextBounds, type TextLayout } from './fitText';

interface TextAppearance {
  /** Width of the text's box, in image pixels. */
  width: number;
  weight: FontWeight;
  color: string;
  align?: 'left' | 'center' | 'right';
  /** Display units per image pixel. */
  scale: number;
}

/** Android rounds a font size up to whole pixels, which would widen the measured lines. */
function floorToPixel(size: number): number {
  const pixelRatio = PixelRatio.get();
  return Math.max(1, Math.floor(size * pixelRatio + 0.01) - 0.01) / pixelRatio;
}

/** Draws a result of `fitText`, ignoring the system's font scale. */
export function TextLines({
  layout,
  width,
  weight,
  color,
  align = 'left',
  scale,
}: TextAppearance & { layout: TextLayout }): ReactElement {
  const text = layout.lines.join('\n');
  return (
    <Text
      allowFontScaling={false}
      textBreakStrategy="simple"
      style={[
        styles.text,
        {
          width: width * scale,
          fontFamily: fontFamilies[detectScript(text)][weight],
          fontSize: floorToPixel(layout.fontSize * scale),
          lineHeight: layout.lineHeight * scale,
          color,
          textAlign: align,
        },
      ]}
    >
      {text}
    </Text>
  );
}

interface FittedTextProps extends TextBounds, TextAppearance {
  text: string;
}

/** Text that shrinks until it fits its bounds, which are in image pixels. */
export function FittedText({
  text,
  maxHeight,
  maxFontSize,
  maxLineCount,
  ...appearance
}: FittedTextProps): ReactElement {
  const { width } = appearance;
  const layout = useMemo(
    () => fitText(text, { width, maxHeight, maxFontSize, maxLineCount }),
    [text, width, maxHeight, maxFontSize, maxLineCount],
  );
  return <TextLines layout={layout} {...appearance} />;
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
});
