import { type ReactElement } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import { getFontStyle, type FontWeight } from '../../theme';
import { detectScript } from '../../utils/text';
import { measureText } from '../capture/measureText';
import {
  useChartColors,
  useChartScale,
  useIsPosterChart,
} from './chartAppearance';

/** Larger text would no longer fit inside a ring or under an axis. */
export const MAX_CHART_FONT_SCALE = 1.3;

interface ChartTextProps {
  children: string;
  fontSize?: number;
  weight?: FontWeight;
  isEmphasized?: boolean;
  style?: StyleProp<TextStyle>;
}

/** A capture may draw text slightly wider than it was laid out, which would wrap a box that fits exactly. */
function getSingleLineWidth(text: string, fontSize: number): number {
  return measureText(text, detectScript(text)) * fontSize;
}

export function ChartText({
  children,
  fontSize = 12,
  weight = 400,
  isEmphasized = false,
  style,
}: ChartTextProps): ReactElement {
  const colors = useChartColors();
  const isPosterChart = useIsPosterChart();
  const scale = useChartScale();
  return (
    <Text
      allowFontScaling={!isPosterChart}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      style={[
        getFontStyle(children, fontSize * scale, weight),
        { color: isEmphasized ? colors.text : colors.textSecondary },
        isPosterChart && {
          minWidth: getSingleLineWidth(children, fontSize) * scale,
        },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
