import type { PropsWithChildren, ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { brandColors, posterColors } from '../../../theme';

const { paper, gold, ink, shadow } = posterColors;
const { emerald, maroon, navy, saffron, violet } = brandColors;

interface MiniPosterProps extends PropsWithChildren {
  transform: string;
  color: string;
}

/** A poster 120 wide and 140 high around the origin, with a brand strip over `children`. */
function MiniPoster({
  transform,
  color,
  children,
}: MiniPosterProps): ReactElement {
  return (
    <G transform={transform} strokeLinecap="round">
      <Rect x={-63} y={-67} width={126} height={144} rx={14} fill={shadow} />
      <Rect
        x={-60}
        y={-70}
        width={120}
        height={140}
        rx={11}
        fill={color}
        stroke={paper}
        strokeWidth={3}
      />
      <Circle cy={-16} r={43} fill={paper} fillOpacity={0.12} />
      {children}
      <Rect x={-52} y={34} width={104} height={28} rx={6} fill={paper} />
      <Circle cx={-37} cy={48} r={10} fill={emerald} />
      <Circle cx={-37} cy={45} r={3.4} fill={paper} />
      <Path d="M-43 54q6-8 12 0q-6 4-12 0Z" fill={paper} />
      <Path d="M-20 44H24" stroke={ink} strokeWidth={4} />
      <Path d="M-20 53H8" stroke={emerald} strokeWidth={3} />
    </G>
  );
}

/** Three branded posters, drawn here because the first launch may have no network. */
export function PosterFan(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 330 184" aria-hidden>
      <MiniPoster
        transform="translate(70 100) rotate(-11) scale(0.9)"
        color={navy}
      >
        <Path d="M-8-56L24-24L-8 8L-40-24Z" fill={gold} />
        <Path d="M-8-56L24-24H-8ZM-8 8L-40-24H-8Z" fill={saffron} />
        <Path d="M-8 6l-9 15H1Z" fill={gold} />
        <Path
          d="M-40-24Q-8-50 24-24M-8-24Q14 4 34 24"
          fill="none"
          stroke={paper}
        />
      </MiniPoster>
      <MiniPoster
        transform="translate(260 100) rotate(11) scale(0.9)"
        color={violet}
      >
        <Path
          d="M6-56V14a6 6 0 0 1-12 0"
          fill="none"
          stroke={paper}
          strokeWidth={3}
        />
        <Path
          d="M-34-16A40 36 0 0 1 46-16q-13-10-27 0q-13-10-26 0q-14-10-27 0Z"
          fill={gold}
        />
        <Path d="M6-52Q20-40 19-16q-13-10-26 0Q-8-40 6-52Z" fill={saffron} />
      </MiniPoster>
      <MiniPoster transform="translate(165 88) scale(1.1)" color={maroon}>
        <Circle
          cy={-16}
          r={48}
          fill="none"
          stroke={gold}
          strokeWidth={2}
          strokeDasharray={[0.01, 7.53]}
        />
        <Circle cy={-26} r={24} fill={gold} fillOpacity={0.2} />
        <Path d="M-36-2Q-32 24 0 24T36-2Z" fill={saffron} />
        <Path
          d="M-24 9Q0 21 24 9"
          fill="none"
          stroke={gold}
          strokeWidth={3}
          strokeDasharray={[0.01, 7.1]}
        />
        <Ellipse cy={-2} rx={36} ry={6} fill={gold} />
        <Ellipse cy={-2} rx={29} ry={3.4} fill={maroon} />
        <Path d="M0-4C-18-10-10-32 1-48C6-34 20-12 0-4Z" fill={gold} />
        <Path d="M0-5C-8-9-4-20 0-28C4-20 8-9 0-5Z" fill={paper} />
      </MiniPoster>
    </Svg>
  );
}
