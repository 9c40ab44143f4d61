import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../../components/capture';
import type { FormattedFigure } from '../model/formatText';

const CELL_PADDING = 14;

interface PosterFigureRowProps {
  figures: FormattedFigure[];
  width: number;
  height: number;
  valueFontSize: number;
  labelColor: string;
  valueColor: string;
  scale: number;
}

/** Equal columns, each with a label above its value. */
export function PosterFigureRow({
  figures,
  width,
  height,
  valueFontSize,
  labelColor,
  valueColor,
  scale,
}: PosterFigureRowProps): ReactElement {
  const textProps = {
    width: width / figures.length - 2 * CELL_PADDING,
    align: 'center',
    maxLineCount: 1,
    scale,
  } as const;
  return (
    <View style={[styles.row, { height: height * scale }]}>
      {figures.map(({ label, value }) => (
        <View key={label}>
          <FittedText
            {...textProps}
            text={label}
            maxHeight={40}
            maxFontSize={25}
            weight={500}
            color={labelColor}
          />
          <FittedText
            {...textProps}
            text={value}
            maxHeight={valueFontSize * 1.5}
            maxFontSize={valueFontSize}
            weight={700}
            color={valueColor}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
});
