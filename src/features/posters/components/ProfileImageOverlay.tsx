import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { CaptureImage, FittedText } from '../../../components/capture';
import { posterColors, radii } from '../../../theme';
import { formatPhoneNumber } from '../../../utils/phoneNumber';
import { joinDetails } from '../../../utils/text';
import { BrandPhoto, type Brand, type BrandField } from '../../brand';
import type { PosterCanvas } from '../posterBase';
import type { PosterSettings } from '../posterSettings';
import { getPanelStyle, getTextColor } from './PosterTextBlock';
import { getZoneStyle } from './zoneStyle';

interface ProfileImageOverlayProps {
  canvas: PosterCanvas;
  photoZone: Schemas['Zone'];
  brand: Brand;
  settings: PosterSettings;
  scale: number;
}

/** The photo in its frame with the logo on its edge, and the name below. A heading replaces the designation. */
export function ProfileImageOverlay({
  canvas,
  photoZone,
  brand,
  settings,
  scale,
}: ProfileImageOverlayProps): ReactElement {
  const { safeZone, safeZoneTone } = canvas;
  const isShown = (field: BrandField): boolean =>
    !settings.hiddenFields.includes(field);
  const details = joinDetails([
    settings.heading || (isShown('designation') && brand.designation),
    isShown('phone') && brand.phone && formatPhoneNumber(brand.phone),
  ]);
  const logoSize = photoZone.w * 0.26;
  const logoZone = {
    x: photoZone.x + photoZone.w * 0.76,
    y: photoZone.y + photoZone.h * 0.64,
    w: logoSize,
    h: logoSize,
  };
  const textProps = {
    width: safeZone.w * 0.94,
    color: getTextColor(safeZoneTone),
    align: 'center',
    scale,
  } as const;
  return (
    <>
      <View style={getZoneStyle(photoZone, scale)}>
        <BrandPhoto
          brand={isShown('photo') ? brand : { ...brand, photoUri: null }}
          size={photoZone.w}
          scale={scale}
        />
      </View>
      {isShown('logo') && brand.logoUri && (
        <View
          style={[
            getZoneStyle(logoZone, scale),
            styles.centered,
            styles.logoBadge,
          ]}
        >
          <CaptureImage
            uri={brand.logoUri}
            resizeMode="contain"
            style={styles.logo}
          />
        </View>
      )}
      <View
        style={[
          getZoneStyle(safeZone, scale),
          styles.centered,
          getPanelStyle(safeZoneTone, scale),
        ]}
      >
        {isShown('name') && (
          <FittedText
            {...textProps}
            text={brand.name}
            maxHeight={safeZone.h * 0.6}
            maxFontSize={safeZone.h * 0.48}
            weight={700}
          />
        )}
        {details !== '' && (
          <FittedText
            {...textProps}
            text={details}
            maxHeight={safeZone.h * 0.38}
            maxFontSize={safeZone.h * 0.25}
            weight={600}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  logoBadge: { borderRadius: radii.pill, backgroundColor: posterColors.paper },
  logo: { width: '70%', height: '70%' },
});
