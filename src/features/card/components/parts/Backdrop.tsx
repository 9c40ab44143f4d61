import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { PixelSize } from '../../../../platform/types';
import { cardColors } from '../../../../theme/cardColors';

interface BackdropProps extends PropsWithChildren, PixelSize {
  color: string;
  /** How far `color` is darkened at the top left and at the bottom right, from 0 to 1. */
  shade?: [number, number];
}

/** A shaded ground under SVG `children`, whose coordinates are image pixels. */
export function Backdrop({
  width,
  height,
  color,
  shade = [0, 0.5],
  children,
}: BackdropProps): ReactElement {
  const gradientId = `shade${useId().replace(/\W/g, '')}`;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: color }]}>
      <Svg
        width="100%"
        height="100%"
        preserveAspectRatio="none"
        viewBox={`0 0 ${width} ${height}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop
              offset="0"
              stopColor={cardColors.midnight}
              stopOpacity={shade[0]}
            />
            <Stop
              offset="1"
              stopColor={cardColors.midnight}
              stopOpacity={shade[1]}
            />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        {children}
      </Svg>
    </View>
  );
}
