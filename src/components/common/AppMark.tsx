import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { posterColors, useTheme } from '../../theme';

/** The app's symbol, for the hero gradient: a person in a speech bubble, with a spark. */
export function AppMark({ size }: { size: number }): ReactElement {
  const { hero } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d="M48 14a37 37 0 1 1-17.5 69.6L13 89l5-16.4A37 37 0 0 1 48 14Z"
        fill={hero.text}
      />
      <Circle cx={48} cy={41} r={11} fill={hero.gradientEnd} />
      <Path
        d="M28 69c2-9 10-13 20-13s18 4 20 13a27 27 0 0 1-40 0Z"
        fill={hero.gradientEnd}
      />
      <Path
        d="M85 2c1.5 8 4 10.5 12 12-8 1.5-10.5 4-12 12-1.5-8-4-10.5-12-12 8-1.5 10.5-4 12-12Z"
        fill={posterColors.gold}
      />
    </Svg>
  );
}
