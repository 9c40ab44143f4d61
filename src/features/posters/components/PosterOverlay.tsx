import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../i18n';
import { BrandStrip, FundIdentityBand, type Brand } from '../../brand';
import { isInsuranceMaterial, type PosterCanvas } from '../posterBase';
import { getPosterLayout } from '../posterLayout';
import type { PosterSettings } from '../posterSettings';
import { PosterTextBlock } from './PosterTextBlock';
import { ProfileImageOverlay } from './ProfileImageOverlay';
import { getZoneStyle } from './zoneStyle';

interface PosterOverlayProps {
  canvas: PosterCanvas;
  brand: Brand;
  settings: PosterSettings;
  /** Display units per image pixel. */
  scale: number;
}

function StripOverlay({
  canvas,
  brand,
  settings,
  scale,
}: PosterOverlayProps): ReactElement {
  const { stripZone, textBlock } = getPosterLayout(canvas, settings);
  const registration =
    isInsuranceMaterial(canvas) && brand.agentCode
      ? i18n.t('agentCode', {
          ns: 'posters',
          lng: canvas.language,
          code: brand.agentCode,
        })
      : undefined;
  return (
    <>
      {canvas.regulatoryCategory === 'fund' && (
        <FundIdentityBand brand={brand} width={canvas.width} scale={scale} />
      )}
      {textBlock && (
        <PosterTextBlock
          block={textBlock}
          tone={canvas.safeZoneTone}
          scale={scale}
        />
      )}
      <View style={getZoneStyle(stripZone, scale)}>
        <BrandStrip
          brand={brand}
          width={stripZone.w}
          height={stripZone.h}
          scale={scale}
          stripStyle={settings.style}
          hiddenFields={settings.hiddenFields}
          registration={registration}
        />
      </View>
    </>
  );
}

/** Everything that the app draws over the artwork. Thumbnails, the editor, posters and videos all use it. */
export function PosterOverlay({
  brand,
  ...props
}: PosterOverlayProps): ReactElement {
  const { photoZone } = props.canvas;
  const { brandColor } = props.settings;
  const coloredBrand = useMemo(
    () => ({ ...brand, color: brandColor ?? brand.color }),
    [brand, brandColor],
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      {photoZone ? (
        <ProfileImageOverlay
          {...props}
          brand={coloredBrand}
          photoZone={photoZone}
        />
      ) : (
        <StripOverlay {...props} brand={coloredBrand} />
      )}
    </View>
  );
}
