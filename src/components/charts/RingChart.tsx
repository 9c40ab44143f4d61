import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { SeriesColorName } from '../../theme/chartColors';
import { useChartColors, useChartScale } from './chartAppearance';

interface RingSegment {
  color: SeriesColorName;
  value: number;
}

interface RingChartProps {
  /** Drawn clockwise from the top. */
  segments: RingSegment[];
  /** The value of a full ring. Defaults to the sum of the segments. */
  total?: number;
  size?: number;
  strokeWidth?: number;
  accessibilityLabel: string;
}

function sumValues(segments: RingSegment[]): number {
  return segments.reduce((sum, { value }) => sum + value, 0);
}

/** Centres its children inside the ring. */
export function RingChart({
  segments,
  total = sumValues(segments),
  size = 130,
  strokeWidth = 12,
  accessibilityLabel,
  children,
}: PropsWithChildren<RingChartProps>): ReactElement {
  const colors = useChartColors();
  const scale = useChartScale();
  const dimensions = { width: size * scale, height: size * scale };
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const getLength = (value: number): number =>
    total > 0 ? (value / total) * circumference : 0;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={dimensions}
    >
      <Svg {...dimensions} viewBox={`0 0 ${size} ${size}`}>
        <Circle {...circle} stroke={colors.track} />
        {segments.map(({ color, value }, index) => (
          <Circle
            key={index}
            {...circle}
            stroke={colors.series[color]}
            strokeDasharray={[getLength(value), circumference]}
            strokeDashoffset={-getLength(sumValues(segments.slice(0, index)))}
            transform={`rotate(-90 ${center} ${center})`}
          />
        ))}
      </Svg>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.center,
          { padding: strokeWidth * scale },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
