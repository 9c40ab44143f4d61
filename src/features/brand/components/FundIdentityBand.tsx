import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../../components/capture';
import { posterColors } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { FUND_DISTRIBUTOR_TAGLINE, type Brand } from '../brand';

export const FUND_BAND_HEIGHT = 90;

interface FundIdentityBandProps {
  brand: Brand;
  /** In image pixels. */
  width: number;
  scale: number;
}

/** Mutual fund material must start with the distributor's name, ARN and prescribed tagline. */
export function FundIdentityBand({
  brand,
  width,
  scale,
}: FundIdentityBandProps): ReactElement {
  const textProps = {
    width: width - 72,
    maxLineCount: 1,
    align: 'center',
    scale,
  } as const;
  return (
    <View
      style={[
        styles.band,
        { width: width * scale, height: FUND_BAND_HEIGHT * scale },
      ]}
    >
      <FittedText
        {...textProps}
        text={joinDetails([brand.name, brand.arn])}
        maxHeight={44}
        maxFontSize={30}
        weight={700}
        color={posterColors.ink}
      />
      <FittedText
        {...textProps}
        text={FUND_DISTRIBUTOR_TAGLINE}
        maxHeight={32}
        maxFontSize={25}
        weight={500}
        color={posterColors.inkSecondary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: posterColors.paper,
  },
});
