import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fitText } from '../../../../components/capture';
import { CanvasText } from './canvas';

/** A name wraps only when one line would shrink it below this fraction of `fontSize`. */
const MIN_SINGLE_LINE_FRACTION = 0.7;

interface NameBlockProps {
  name: string;
  designation: string;
  width: number;
  /** Of a short name. The block is at most 2.8 times as high. */
  fontSize: number;
  nameColor: string;
  designationColor: string;
  align?: 'left' | 'center';
}

export function NameBlock({
  name,
  designation,
  width,
  fontSize,
  nameColor,
  designationColor,
  align,
}: NameBlockProps): ReactElement {
  const nameBounds = {
    width,
    maxHeight: fontSize * 1.85,
    maxFontSize: fontSize,
  };
  const singleLine = fitText(name, { ...nameBounds, maxLineCount: 1 });
  const isSingleLine =
    singleLine.fontSize >= fontSize * MIN_SINGLE_LINE_FRACTION;
  return (
    <View>
      <CanvasText
        {...nameBounds}
        text={name}
        maxLineCount={isSingleLine ? 1 : undefined}
        weight={800}
        color={nameColor}
        align={align}
      />
      <CanvasText
        text={designation}
        width={width}
        maxHeight={fontSize * 0.95}
        maxFontSize={fontSize * 0.48}
        weight={600}
        color={designationColor}
        align={align}
      />
    </View>
  );
}
