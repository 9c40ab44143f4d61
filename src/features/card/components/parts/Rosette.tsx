import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

interface PetalRing {
  petalCount: number;
  innerRadius: number;
  outerRadius: number;
}

/** Radii are percentages of the rosette's radius. */
const PETAL_RINGS: PetalRing[] = [
  { petalCount: 8, innerRadius: 8, outerRadius: 28 },
  { petalCount: 16, innerRadius: 31, outerRadius: 50 },
  { petalCount: 16, innerRadius: 53, outerRadius: 76 },
  { petalCount: 32, innerRadius: 53, outerRadius: 63 },
  { petalCount: 32, innerRadius: 83, outerRadius: 100 },
];
const CIRCLE_RADII = [8, 31, 53, 77, 83];

function formatPoint(radius: number, angle: number): string {
  return `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`;
}

function buildRingPath({
  petalCount,
  innerRadius,
  outerRadius,
}: PetalRing): string {
  const halfAngle = Math.PI / petalCount;
  const shoulderRadius = innerRadius + (outerRadius - innerRadius) * 0.65;
  return Array.from({ length: petalCount }, (_, index) => {
    const angle = 2 * halfAngle * index;
    const [start, end] = [angle - halfAngle, angle + halfAngle];
    return [
      `M${formatPoint(innerRadius, start)}`,
      `Q${formatPoint(shoulderRadius, start)} ${formatPoint(outerRadius, angle)}`,
      `Q${formatPoint(shoulderRadius, end)} ${formatPoint(innerRadius, end)}`,
    ].join('');
  }).join('');
}

const PETALS_PATH = PETAL_RINGS.map(buildRingPath).join('');

interface RosetteProps {
  x: number;
  y: number;
  radius: number;
  color: string;
  opacity: number;
}

/** A line-drawn mandala, for use inside a `Backdrop`. */
export function Rosette({
  x,
  y,
  radius,
  color,
  opacity,
}: RosetteProps): ReactElement {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${radius / 100})`}
      fill="none"
      stroke={color}
      strokeWidth={300 / radius}
      strokeOpacity={opacity}
    >
      <Path d={PETALS_PATH} fill={color} fillOpacity={opacity / 5} />
      {CIRCLE_RADII.map(circleRadius => (
        <Circle key={circleRadius} r={circleRadius} />
      ))}
      <Circle
        r={80}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray={[0.01, (2 * Math.PI * 80) / 96 - 0.01]}
      />
    </G>
  );
}
