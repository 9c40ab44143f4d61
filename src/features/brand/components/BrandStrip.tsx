import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CaptureImage, FittedText } from '../../../components/capture';
import { posterColors } from '../../../theme';
import type { StripStyle } from '../brand';
import { getStripLayout, type StripContent } from '../stripLayout';
import { BrandPhoto } from './BrandPhoto';

interface BrandStripProps extends StripContent {
  scale: number;
  stripStyle?: StripStyle;
}

interface StripPalette {
  fill: string;
  name: string;
  details: string;
  contact: string;
  ring: string;
}

const HANDSET_PATH =
  'M6 2 2.5 5c-1 5.5 11 17.5 16.5 16.5L22 18l-5-4-3 2c-2.5-1-5-3.5-6-6l2-3Z';

function getPalette(stripStyle: StripStyle, brandColor: string): StripPalette {
  const { paper, ink, inkSecondary, gold } = posterColors;
  const palettes: Record<StripStyle, StripPalette> = {
    classic: {
      fill: paper,
      name: ink,
      details: inkSecondary,
      contact: brandColor,
      ring: gold,
    },
    solid: {
      fill: brandColor,
      name: paper,
      details: paper,
      contact: paper,
      ring: paper,
    },
    outline: {
      fill: paper,
      name: brandColor,
      details: inkSecondary,
      contact: ink,
      ring: brandColor,
    },
  };
  return palettes[stripStyle];
}

/** The agent's photo, name, contact details and logo on one card. It is absent when every part is hidden. */
export const BrandStrip = memo(function BrandStripView({
  scale,
  stripStyle = 'classic',
  ...content
}: BrandStripProps): ReactElement | null {
  const { brand, width, height } = content;
  const {
    unit,
    padding,
    gap,
    photoSize,
    logoWidth,
    textWidth,
    name,
    details,
    contact,
    hasPhone,
  } = getStripLayout(content);
  if (!(photoSize || logoWidth || name || details || contact)) {
    return null;
  }
  const palette = getPalette(stripStyle, brand.color);
  const displayUnit = unit * scale;
  const isOutlined = stripStyle === 'outline';
  const borderRadius = displayUnit * (isOutlined ? 0.5 : 0.16);
  const iconWidth = hasPhone ? unit * 0.21 : 0;

  return (
    <View
      style={[
        styles.row,
        {
          width: width * scale,
          height: height * scale,
          paddingHorizontal: padding * scale,
          gap: gap * scale,
          borderRadius,
          backgroundColor: palette.fill,
        },
      ]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          {
            borderRadius,
            borderWidth: displayUnit * (isOutlined ? 0.04 : 0.01),
            borderColor: isOutlined ? brand.color : posterColors.shadow,
          },
        ]}
      />
      {photoSize > 0 && (
        <BrandPhoto
          brand={brand}
          size={photoSize}
          scale={scale}
          ringColor={palette.ring}
        />
      )}
      <View style={{ width: textWidth * scale }}>
        {name !== '' && (
          <FittedText
            text={name}
            width={textWidth}
            maxHeight={unit * 0.36}
            maxFontSize={unit * 0.26}
            weight={700}
            color={palette.name}
            scale={scale}
          />
        )}
        {details !== '' && (
          <FittedText
            text={details}
            width={textWidth}
            maxHeight={unit * 0.27}
            maxFontSize={unit * 0.16}
            weight={500}
            color={palette.details}
            scale={scale}
          />
        )}
        {contact !== '' && (
          <View style={styles.row}>
            {hasPhone && (
              <Svg
                width={iconWidth * scale}
                height={displayUnit * 0.17}
                viewBox="0 0 30 24"
              >
                <Path d={HANDSET_PATH} fill={palette.contact} />
              </Svg>
            )}
            <FittedText
              text={contact}
              width={textWidth - iconWidth}
              maxHeight={unit * 0.26}
              maxFontSize={unit * 0.195}
              weight={700}
              color={palette.contact}
              scale={scale}
            />
          </View>
        )}
      </View>
      {logoWidth > 0 && brand.logoUri && (
        <View
          style={[
            styles.logoTile,
            { padding: displayUnit * 0.04, borderRadius: displayUnit * 0.1 },
            stripStyle === 'solid' && styles.filledLogoTile,
          ]}
        >
          <CaptureImage
            uri={brand.logoUri}
            resizeMode="contain"
            style={{
              width: logoWidth * scale - displayUnit * 0.08,
              height: displayUnit * 0.62,
            }}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  logoTile: { justifyContent: 'center' },
  filledLogoTile: { backgroundColor: posterColors.paper },
});
