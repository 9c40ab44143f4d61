import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { TextLines } from '../../../components/capture';
import { posterColors } from '../../../theme';
import type { PosterCanvas } from '../posterBase';
import type { TextBlock } from '../posterLayout';
import { getZoneStyle } from './zoneStyle';

type Tone = PosterCanvas['safeZoneTone'];

export function getTextColor(tone: Tone): string {
  return tone === 'light' ? posterColors.ink : posterColors.paper;
}

/** Artwork that is neither light nor dark throughout gets a panel behind the text. */
export function getPanelStyle(tone: Tone, scale: number): ViewStyle | false {
  return (
    tone === 'mixed' && {
      backgroundColor: posterColors.darkPanel,
      borderRadius: 24 * scale,
    }
  );
}

interface PosterTextBlockProps {
  block: TextBlock;
  tone: Tone;
  scale: number;
}

export function PosterTextBlock({
  block,
  tone,
  scale,
}: PosterTextBlockProps): ReactElement {
  const { zone, inset, heading, message } = block;
  const textProps = {
    width: zone.w - inset,
    color: getTextColor(tone),
    align: 'center',
    scale,
  } as const;
  return (
    <View
      style={[
        getZoneStyle(zone, scale),
        styles.block,
        getPanelStyle(tone, scale),
      ]}
    >
      {heading && <TextLines {...textProps} layout={heading} weight={700} />}
      {message && <TextLines {...textProps} layout={message} weight={600} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', justifyContent: 'center' },
});
