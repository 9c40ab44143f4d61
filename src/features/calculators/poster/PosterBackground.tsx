import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { posterColors } from '../../../theme';
import { POSTER_WIDTH } from './posterContent';
import { MEDALLION } from './PosterHero';

const RAY_COUNT = 20;
const RAY_LENGTH = 620;
const SPARKLES = [
  { x: 742, y: 92, size: 16 },
  { x: 1030, y: 300, size: 20 },
  { x: 790, y: 286, size: 11 },
  { x: 1040, y: 48, size: 10 },
];

function buildRaysPath(): string {
  const getPoint = (step: number): string => {
    const angle = (step * Math.PI) / RAY_COUNT;
    return `${MEDALLION.x + RAY_LENGTH * Math.cos(angle)} ${MEDALLION.y + RAY_LENGTH * Math.sin(angle)}`;
  };
  return Array.from(
    { length: RAY_COUNT },
    (_, index) =>
      `M${MEDALLION.x} ${MEDALLION.y}L${getPoint(2 * index)}L${getPoint(2 * index + 1)}Z`,
  ).join('');
}

function buildSparklePath({ x, y, size }: (typeof SPARKLES)[number]): string {
  const center = `${x} ${y}`;
  return `M${x} ${y - size}Q${center} ${x + size} ${y}Q${center} ${x} ${y + size}Q${center} ${x - size} ${y}Q${center} ${x} ${y - size}Z`;
}

interface PosterBackgroundProps {
  /** In image pixels. */
  height: number;
}

/** Shading, rays and the medallion, drawn over the brand colour. */
export function PosterBackground({
  height,
}: PosterBackgroundProps): ReactElement {
  const { ink, gold, paper } = posterColors;
  const medallion = { cx: MEDALLION.x, cy: MEDALLION.y };
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        // On a phone, a numeric size is truncated to whole dp, which leaves an unpainted edge.
        width="100%"
        height="100%"
        preserveAspectRatio="none"
        viewBox={`0 0 ${POSTER_WIDTH} ${height}`}
      >
        <Defs>
          <LinearGradient id="posterShade" x1="1" y1="0" x2="0" y2="0.7">
            <Stop offset="0" stopColor={ink} stopOpacity={0} />
            <Stop offset="1" stopColor={ink} stopOpacity={0.62} />
          </LinearGradient>
          <RadialGradient
            id="posterRays"
            {...medallion}
            r={RAY_LENGTH}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset="0" stopColor={gold} stopOpacity={0.26} />
            <Stop offset="0.45" stopColor={gold} stopOpacity={0.05} />
            <Stop offset="1" stopColor={gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={POSTER_WIDTH} height={height} fill="url(#posterShade)" />
        <Path d={buildRaysPath()} fill="url(#posterRays)" />
        <Circle
          {...medallion}
          r={MEDALLION.radius + 18}
          fill="none"
          stroke={gold}
          strokeWidth={4}
          strokeDasharray={[0.1, 14]}
          strokeLinecap="round"
        />
        <Circle {...medallion} r={MEDALLION.radius} fill={gold} />
        <Circle {...medallion} r={MEDALLION.radius - 11} fill={paper} />
        <Path d={SPARKLES.map(buildSparklePath).join('')} fill={gold} />
      </Svg>
    </View>
  );
}
