import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextLines } from '../../../components/capture';
import { PosterChartScaleContext } from '../../../components/charts';
import { lightColors, posterColors } from '../../../theme';
import {
  BrandStrip,
  FUND_BAND_HEIGHT,
  FundIdentityBand,
  type Brand,
} from '../../brand';
import { ResultChart } from '../components/ResultChart';
import { PosterBackground } from './PosterBackground';
import {
  BLOCK_GAP,
  BLOCK_HEIGHTS,
  CARD_CONTENT_WIDTH,
  CONTENT_WIDTH,
  INPUT_PADDING,
  POSTER_MARGIN,
  POSTER_WIDTH,
  type PosterContent,
} from './posterContent';
import { PosterFigureRow } from './PosterFigureRow';
import { PosterHero } from './PosterHero';

/** Image pixels per unit of a chart's on-screen layout. */
const CHART_MAGNIFICATION = 2.1;

interface PosterCardProps {
  content: PosterContent;
  /** Display units per image pixel. */
  scale: number;
}

function PosterCard({ content, scale }: PosterCardProps): ReactElement {
  const gap = BLOCK_GAP * scale;
  return (
    <View
      style={[styles.card, { padding: gap, gap, borderRadius: 36 * scale }]}
    >
      <View style={[styles.chart, { height: BLOCK_HEIGHTS.chart * scale }]}>
        <PosterChartScaleContext value={CHART_MAGNIFICATION * scale}>
          <ResultChart
            chart={content.chart}
            posterWidth={CARD_CONTENT_WIDTH / CHART_MAGNIFICATION}
          />
        </PosterChartScaleContext>
      </View>
      <View
        style={[
          styles.inputs,
          { paddingVertical: INPUT_PADDING * scale, borderRadius: 22 * scale },
        ]}
      >
        {content.inputRows.map((figures, index) => (
          <PosterFigureRow
            key={index}
            figures={figures}
            width={CARD_CONTENT_WIDTH}
            height={BLOCK_HEIGHTS.inputRow}
            valueFontSize={32}
            labelColor={posterColors.inkSecondary}
            valueColor={posterColors.ink}
            scale={scale}
          />
        ))}
      </View>
      {content.remarks && (
        <TextLines
          layout={content.remarks}
          width={CARD_CONTENT_WIDTH}
          weight={600}
          color={lightColors.warning}
          align="center"
          scale={scale}
        />
      )}
    </View>
  );
}

export function CalculatorPoster({
  content,
  brand,
  scale,
}: PosterCardProps & { brand: Brand }): ReactElement {
  const { finePrint, regulatoryLines } = content;
  const paragraphProps = {
    width: CONTENT_WIDTH,
    color: posterColors.paper,
    align: 'center',
    scale,
  } as const;
  const gap = BLOCK_GAP * scale;
  return (
    <View
      style={[styles.poster, { backgroundColor: brand.color }]}
      collapsable={false}
    >
      {content.hasFundIdentity && (
        <FundIdentityBand brand={brand} width={POSTER_WIDTH} scale={scale} />
      )}
      <View style={styles.poster}>
        <PosterBackground
          height={
            content.height - (content.hasFundIdentity ? FUND_BAND_HEIGHT : 0)
          }
        />
        <PosterHero content={content} brandColor={brand.color} scale={scale} />
        <View
          style={{
            paddingHorizontal: POSTER_MARGIN * scale,
            paddingVertical: gap,
            gap,
          }}
        >
          <PosterCard content={content} scale={scale} />
          <BrandStrip
            brand={brand}
            width={CONTENT_WIDTH}
            height={BLOCK_HEIGHTS.brand}
            scale={scale}
          />
          <TextLines {...paragraphProps} layout={finePrint} weight={400} />
          {regulatoryLines && (
            <TextLines
              {...paragraphProps}
              layout={regulatoryLines}
              weight={600}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1 },
  card: { backgroundColor: posterColors.paper },
  inputs: { backgroundColor: lightColors.mutedFill },
  chart: { justifyContent: 'center' },
});
