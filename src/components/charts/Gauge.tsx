import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { SeriesColorName } from '../../theme/chartColors';
import { useChartColors, useChartScale } from './chartAppearance';

const STROKE_WIDTH = 16;
const MARKER_RADIUS = 11;
const MARKER_STROKE_WIDTH = 4;
const INSET = MARKER_RADIUS + MARKER_STROKE_WIDTH / 2;

interface GaugeBand {
  color: SeriesColorName;
  /** Where the band ends, from 0 to 1. It starts where the previous band ends. */
  endFraction: number;
}

interface GaugeProps {
  /** Clamped to the range from 0 to 1. */
  fraction: number;
  /** Colours the whole scale. Without bands, the arc fills up to `fraction`. */
  bands?: GaugeBand[];
  width?: number;
  accessibilityLabel: string;
}

/** A half circle with a marker. Its children sit inside the arc. */
export function Gauge({
  fraction,
  bands,
  width = 230,
  accessibilityLabel,
  children,
}: PropsWithChildren<GaugeProps>): ReactElement {
  const colors = useChartColors();
  const scale = useChartScale();
  const center = width / 2;
  const radius = center - INSET;
  const height = center + INSET;
  const dimensions = { width: width * scale, height: height * scale };
  const markerFraction = Math.min(1, Math.max(0, fraction));
  const arcs = bands ?? [{ color: 'emerald', endFraction: markerFraction }];

  const getPoint = (arcFraction: number): { x: number; y: number } => ({
    x: center - radius * Math.cos(Math.PI * arcFraction),
    y: center - radius * Math.sin(Math.PI * arcFraction),
  });
  const buildArcPath = (startFraction: number, endFraction: number): string => {
    const start = getPoint(startFraction);
    const end = getPoint(endFraction);
    return `M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
  };
  const marker = getPoint(markerFraction);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.gauge, dimensions]}
    >
      <Svg {...dimensions} viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={buildArcPath(0, 1)}
          stroke={colors.track}
          strokeWidth={STROKE_WIDTH}
          fill="none"
        />
        {arcs.map(({ color, endFraction }, index) => (
          <Path
            key={index}
            d={buildArcPath(arcs[index - 1]?.endFraction ?? 0, endFraction)}
            stroke={colors.series[color]}
            strokeWidth={STROKE_WIDTH}
            fill="none"
          />
        ))}
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={MARKER_RADIUS}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={MARKER_STROKE_WIDTH}
        />
      </Svg>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.content,
          { padding: INSET * scale },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center' },
  content: {
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
