import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextLines } from '../../../components/capture';
import { PosterChartScaleContext } from '../../../components/charts';
import { lightColors, posterColors } from '../../../theme';
import { BrandStrip, FundIdentityBand, type Brand } from '../../brand';
import { ResultChart } from '../components/ResultChart';
import {
  BLOCK_GAP,
  BLOCK_HEIGHTS,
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

interface CalculatorPosterProps {
  content: PosterContent;
  brand: Brand;
  /** Display units per image pixel. */
  scale: number;
}

export function CalculatorPoster({
  content,
  brand,
  scale,
}: CalculatorPosterProps): ReactElement {
  const { remarks, finePrint, regulatoryLines } = content;
  const paragraphProps = { width: CONTENT_WIDTH, scale };
  return (
    <View style={styles.poster} collapsable={false}>
      {content.hasFundIdentity && (
        <FundIdentityBand brand={brand} width={POSTER_WIDTH} scale={scale} />
      )}
      <PosterHero content={content} color={brand.color} scale={scale} />
      <View
        style={{
          paddingHorizontal: POSTER_MARGIN * scale,
          paddingVertical: BLOCK_GAP * scale,
          gap: BLOCK_GAP * scale,
        }}
      >
        <View
          style={[
            styles.inputs,
            {
              paddingVertical: INPUT_PADDING * scale,
              borderRadius: 24 * scale,
            },
          ]}
        >
          {content.inputRows.map((figures, index) => (
            <PosterFigureRow
              key={index}
              figures={figures}
              height={BLOCK_HEIGHTS.inputRow}
              valueFontSize={32}
              labelColor={posterColors.inkSecondary}
              valueColor={posterColors.ink}
              scale={scale}
            />
          ))}
        </View>
        <View style={[styles.chart, { height: BLOCK_HEIGHTS.chart * scale }]}>
          <PosterChartScaleContext value={CHART_MAGNIFICATION * scale}>
            <ResultChart
              chart={content.chart}
              posterWidth={CONTENT_WIDTH / CHART_MAGNIFICATION}
            />
          </PosterChartScaleContext>
        </View>
        {remarks && (
          <TextLines
            {...paragraphProps}
            layout={remarks}
            weight={600}
            color={lightColors.warning}
          />
        )}
        <TextLines
          {...paragraphProps}
          layout={finePrint}
          weight={400}
          color={posterColors.inkSecondary}
        />
        <BrandStrip
          brand={brand}
          width={CONTENT_WIDTH}
          height={BLOCK_HEIGHTS.brand}
          scale={scale}
        />
        {regulatoryLines && (
          <TextLines
            {...paragraphProps}
            layout={regulatoryLines}
            weight={600}
            color={posterColors.ink}
            align="center"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, backgroundColor: posterColors.paper },
  inputs: { backgroundColor: lightColors.mutedFill },
  chart: { justifyContent: 'center' },
});
