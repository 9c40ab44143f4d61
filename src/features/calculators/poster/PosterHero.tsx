import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitText, FittedText, TextLines } from '../../../components/capture';
import { Icon } from '../../../components/common';
import { posterColors } from '../../../theme';
import {
  BLOCK_HEIGHTS,
  CONTENT_WIDTH,
  POSTER_MARGIN,
  type PosterContent,
} from './posterContent';
import { PosterFigureRow } from './PosterFigureRow';

/** Holds the calculator's icon, in image pixels from the top left of the hero. */
export const MEDALLION = { x: 912, y: 164, radius: 100 };

const ICON_SIZE = 108;
const TITLE_WIDTH = 680;
const VALUE_GAP = 16;
const MIN_NOTE_WIDTH = 180;

interface PosterHeroProps {
  content: PosterContent;
  brandColor: string;
  scale: number;
}

export function PosterHero({
  content,
  brandColor,
  scale,
}: PosterHeroProps): ReactElement {
  const { title, subtitle, headline, statistics } = content;
  const { paper, gold } = posterColors;
  const valueLayout = fitText(headline.value, {
    width: CONTENT_WIDTH,
    maxHeight: 144,
    maxFontSize: 112,
    maxLineCount: 1,
  });
  const noteWidth = CONTENT_WIDTH - valueLayout.width - VALUE_GAP;
  const textProps = {
    width: TITLE_WIDTH,
    maxLineCount: 1,
    color: paper,
    scale,
  };
  const diameter = 2 * MEDALLION.radius * scale;
  return (
    <View
      style={[
        styles.hero,
        {
          height: BLOCK_HEIGHTS.hero * scale,
          paddingHorizontal: POSTER_MARGIN * scale,
          paddingTop: 60 * scale,
        },
      ]}
    >
      <View
        style={[
          styles.medallion,
          {
            left: MEDALLION.x * scale - diameter / 2,
            top: MEDALLION.y * scale - diameter / 2,
            width: diameter,
            height: diameter,
          },
        ]}
      >
        <Icon name={content.icon} size={ICON_SIZE * scale} color={brandColor} />
      </View>
      <View>
        <FittedText
          {...textProps}
          text={title}
          maxHeight={100}
          maxFontSize={68}
          weight={800}
        />
        <FittedText
          {...textProps}
          text={subtitle}
          maxHeight={48}
          maxFontSize={30}
          weight={400}
        />
        <View
          style={[
            styles.rule,
            { width: 96 * scale, height: 6 * scale, marginTop: 20 * scale },
          ]}
        />
      </View>
      <View>
        <FittedText
          {...textProps}
          text={headline.label}
          maxHeight={54}
          maxFontSize={34}
          weight={600}
        />
        <View style={[styles.valueRow, { gap: VALUE_GAP * scale }]}>
          <TextLines
            layout={valueLayout}
            width={valueLayout.width}
            weight={800}
            color={gold}
            scale={scale}
          />
          {headline.note !== undefined && noteWidth >= MIN_NOTE_WIDTH && (
            <FittedText
              {...textProps}
              text={headline.note}
              width={noteWidth}
              maxHeight={56}
              maxFontSize={36}
              weight={600}
            />
          )}
        </View>
        <View
          style={[
            styles.strip,
            { borderRadius: 28 * scale, marginTop: 16 * scale },
          ]}
        >
          <PosterFigureRow
            figures={statistics}
            width={CONTENT_WIDTH}
            height={132}
            valueFontSize={42}
            labelColor={paper}
            valueColor={paper}
            scale={scale}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'space-between' },
  medallion: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  rule: { backgroundColor: posterColors.gold },
  valueRow: { flexDirection: 'row', alignItems: 'baseline' },
  strip: { backgroundColor: posterColors.shadow },
});
