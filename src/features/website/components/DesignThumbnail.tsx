import type { ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type ViewStyle,
} from 'react-native';
import type { WebsiteDesign } from '../../../api/endpoints/website';
import { FittedText } from '../../../components/capture';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { radii } from '../../../theme';
import { websiteColors } from '../../../theme/websiteColors';
import { BrandPhoto, type Brand } from '../../brand';

/** The miniature is laid out on a page of this width, then scaled. */
const PAGE_WIDTH = 300;

interface DesignThumbnailProps {
  design: WebsiteDesign;
  brand: Brand;
}

interface DesignStyle {
  hero: ViewStyle;
  ringColor?: string;
  textColor: string;
  lineColor: string;
  align: 'center' | 'left';
  cornerRadius: number;
}

function getDesignStyle(
  design: WebsiteDesign,
  brandColor: string,
  scale: number,
): DesignStyle {
  const { white, onBrandFaint, elegant } = websiteColors;
  const onBrand = { textColor: white, lineColor: onBrandFaint };
  const designStyles: Record<WebsiteDesign, DesignStyle> = {
    classic: {
      ...onBrand,
      hero: { backgroundColor: brandColor },
      ringColor: white,
      align: 'center',
      cornerRadius: 10,
    },
    elegant: {
      hero: {},
      ringColor: elegant.gold,
      textColor: brandColor,
      lineColor: elegant.gold,
      align: 'center',
      cornerRadius: 2,
    },
    modern: {
      ...onBrand,
      hero: {
        backgroundColor: brandColor,
        margin: 12 * scale,
        marginBottom: 0,
        borderRadius: 28 * scale,
      },
      ringColor: onBrandFaint,
      align: 'left',
      cornerRadius: 20,
    },
  };
  return designStyles[design];
}

function ThumbnailContent({
  design,
  brand,
  scale,
}: DesignThumbnailProps & { scale: number }): ReactElement {
  const { hero, ringColor, textColor, lineColor, align, cornerRadius } =
    getDesignStyle(design, brand.color, scale);
  const { card, line } = websiteColors[design];
  const alignItems = align === 'center' ? 'center' : 'flex-start';

  function renderBlock(
    width: DimensionValue,
    height: number,
    backgroundColor: string,
  ): ReactElement {
    return (
      <View
        style={{
          width,
          height: height * scale,
          backgroundColor,
          borderRadius: cornerRadius * scale,
        }}
      />
    );
  }

  return (
    <>
      <View
        style={[hero, { alignItems, padding: 22 * scale, gap: 10 * scale }]}
      >
        <BrandPhoto
          brand={brand}
          size={120}
          scale={scale}
          ringColor={ringColor}
        />
        <FittedText
          text={brand.name}
          width={230}
          maxHeight={48}
          maxFontSize={32}
          maxLineCount={1}
          weight={700}
          color={textColor}
          align={align}
          scale={scale}
        />
        {renderBlock('60%', 7, lineColor)}
        <View style={[styles.row, { gap: 8 * scale, marginTop: 6 * scale }]}>
          {renderBlock(86 * scale, 28, textColor)}
          {renderBlock(86 * scale, 28, lineColor)}
        </View>
      </View>
      <View style={{ alignItems, padding: 18 * scale, gap: 10 * scale }}>
        {renderBlock('45%', 11, line)}
        <View style={[styles.row, { gap: 10 * scale }]}>
          {renderBlock(127 * scale, 84, card)}
          {renderBlock(127 * scale, 84, card)}
        </View>
      </View>
    </>
  );
}

/** A decorative miniature of a design with the agent's photo, name and colour. It fills its parent's width. */
export function DesignThumbnail({
  design,
  brand,
}: DesignThumbnailProps): ReactElement {
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[styles.page, { backgroundColor: websiteColors[design].ground }]}
    >
      {width > 0 && (
        <ThumbnailContent
          design={design}
          brand={brand}
          scale={width / PAGE_WIDTH}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    aspectRatio: 0.7,
    borderRadius: radii.xs,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
});
