import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { FittedText } from '../../../components/capture';
import { lightColors, posterColors } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import {
  BLOCK_HEIGHTS,
  CONTENT_WIDTH,
  POSTER_MARGIN,
  POSTER_WIDTH,
  type PosterContent,
} from './posterContent';
import { PosterFigureRow } from './PosterFigureRow';

const { hero } = lightColors;
const RING_RADII = [110, 190, 270];

interface PosterHeroProps {
  content: PosterContent;
  /** The brand colour, on which white text has a contrast of at least 4.5:1. */
  color: string;
  scale: number;
}

export function PosterHero({
  content,
  color,
  scale,
}: PosterHeroProps): ReactElement {
  const { title, headline, statistics } = content;
  const size = {
    width: POSTER_WIDTH * scale,
    height: BLOCK_HEIGHTS.hero * scale,
  };
  const textProps = {
    width: CONTENT_WIDTH,
    maxLineCount: 1,
    color: hero.text,
    scale,
  };
  return (
    <View
      style={[
        styles.hero,
        size,
        {
          backgroundColor: color,
          paddingHorizontal: POSTER_MARGIN * scale,
          paddingVertical: 36 * scale,
        },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg {...size} viewBox={`0 0 ${POSTER_WIDTH} ${BLOCK_HEIGHTS.hero}`}>
          {RING_RADII.map(radius => (
            <Circle
              key={radius}
              cx={POSTER_WIDTH - 40}
              cy={20}
              r={radius}
              fill={hero.text}
              opacity={0.06}
            />
          ))}
        </Svg>
      </View>
      <FittedText
        {...textProps}
        text={title}
        maxHeight={72}
        maxFontSize={46}
        weight={800}
      />
      <View>
        <FittedText
          {...textProps}
          text={joinDetails([headline.label, headline.note])}
          maxHeight={48}
          maxFontSize={32}
          weight={500}
        />
        <FittedText
          {...textProps}
          text={headline.value}
          maxHeight={128}
          maxFontSize={96}
          weight={800}
          color={posterColors.gold}
        />
      </View>
      <View style={[styles.strip, { borderRadius: 24 * scale }]}>
        <PosterFigureRow
          figures={statistics}
          height={120}
          valueFontSize={38}
          labelColor={hero.text}
          valueColor={hero.text}
          scale={scale}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'space-between' },
  strip: { backgroundColor: posterColors.shadow },
});
