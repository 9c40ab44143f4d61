import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptureImage, FittedText } from '../../../components/capture';
import { posterColors } from '../../../theme';
import { getInitials } from '../../../utils/text';
import type { Brand } from '../brand';

interface BrandPhotoProps {
  brand: Brand;
  /** Diameter in image pixels. */
  size: number;
  scale: number;
  ringColor?: string;
}

/** The agent's photo in a circle, or the name's initials when there is none. */
export function BrandPhoto({
  brand,
  size,
  scale,
  ringColor,
}: BrandPhotoProps): ReactElement {
  const innerSize = ringColor ? size * 0.93 : size;
  const getCircleStyle = (
    diameter: number,
  ): { width: number; height: number; borderRadius: number } => ({
    width: diameter * scale,
    height: diameter * scale,
    borderRadius: (diameter * scale) / 2,
  });
  return (
    <View
      style={[
        styles.centered,
        getCircleStyle(size),
        { backgroundColor: ringColor },
      ]}
    >
      {brand.photoUri ? (
        <CaptureImage uri={brand.photoUri} style={getCircleStyle(innerSize)} />
      ) : (
        <View
          style={[
            styles.centered,
            getCircleStyle(innerSize),
            { backgroundColor: brand.color },
          ]}
        >
          <FittedText
            text={getInitials(brand.name)}
            width={size * 0.7}
            maxHeight={size * 0.7}
            maxFontSize={size * 0.36}
            maxLineCount={1}
            weight={700}
            color={posterColors.paper}
            align="center"
            scale={scale}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
