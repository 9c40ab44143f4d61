import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fitNameFontSize, NAME_HEIGHT_RATIO } from '../../nameLayout';
import { CanvasText } from './canvas';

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
  const nameFontSize = fitNameFontSize(name, width, fontSize);
  return (
    <View>
      <CanvasText
        text={name}
        width={width}
        maxHeight={fontSize * NAME_HEIGHT_RATIO}
        maxFontSize={nameFontSize}
        weight={800}
        color={nameColor}
        align={align}
      />
      <CanvasText
        text={designation}
        width={width}
        maxHeight={fontSize * 0.95}
        maxFontSize={Math.min(fontSize * 0.48, nameFontSize * 0.8)}
        weight={600}
        color={designationColor}
        align={align}
      />
    </View>
  );
}
