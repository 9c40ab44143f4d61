import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { fitText, TextLines } from '../../../components/capture';
import { Icon } from '../../../components/common';
import { i18n } from '../../../i18n';
import { posterColors, radii } from '../../../theme';
import { formatPhoneNumber } from '../../../utils/phoneNumber';
import { joinDetails } from '../../../utils/text';
import { FundIdentityBand, type BrandField } from '../../brand';
import {
  Backdrop,
  Box,
  CanvasScaleContext,
  CanvasText,
  LogoTile,
  NameBlock,
  Photo,
  Rosette,
} from '../../card';
import type { PosterOverlay } from '../../posters';

/** The layout is a square of this side, scaled to the video's shorter side and centered. */
const LAYOUT_SIZE = 1080;
const TEXT_WIDTH = 920;
const PHOTO_Y = 290;

interface PhonePillProps {
  phone: string;
  color: string;
  scale: number;
}

function PhonePill({ phone, color, scale }: PhonePillProps): ReactElement {
  const layout = fitText(formatPhoneNumber(phone), {
    width: 700,
    maxHeight: 90,
    maxFontSize: 68,
    maxLineCount: 1,
  });
  return (
    <View
      style={[
        styles.pill,
        { height: 120 * scale, paddingHorizontal: 56 * scale, gap: 22 * scale },
      ]}
    >
      <Icon name="call" size={58 * scale} color={color} />
      <TextLines
        layout={layout}
        width={Math.ceil(layout.width)}
        weight={800}
        color={color}
        scale={scale}
      />
    </View>
  );
}

/** The last seconds of a video: the fields that the editor shows, in the template's language. */
export function EndFrame({
  canvas,
  brand,
  settings,
  scale,
}: ComponentProps<typeof PosterOverlay>): ReactElement {
  const t = i18n.getFixedT(canvas.language, ['video', 'posters']);
  const { paper, gold } = posterColors;
  const isShown = (field: BrandField): boolean =>
    !settings.hiddenFields.includes(field);
  const color = settings.brandColor ?? brand.color;
  const layoutRatio = Math.min(canvas.width, canvas.height) / LAYOUT_SIZE;
  const layoutScale = scale * layoutRatio;
  const width = canvas.width / layoutRatio;
  const height = canvas.height / layoutRatio;
  const centerX = width / 2;
  const top = (height - LAYOUT_SIZE) / 2;
  const photoY = top + PHOTO_Y;
  const logoUri = isShown('logo') ? brand.logoUri : null;
  const smallText = {
    width: TEXT_WIDTH,
    maxHeight: 52,
    maxLineCount: 1,
    align: 'center',
  } as const;

  return (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <CanvasScaleContext.Provider value={layoutScale}>
        <Backdrop width={width} height={height} color={color} shade={[0, 0.6]}>
          <Rosette x={0} y={height} radius={300} color={paper} opacity={0.12} />
          <Rosette
            x={width}
            y={height}
            radius={300}
            color={paper}
            opacity={0.12}
          />
          {[560, 440, 330].map(radius => (
            <Circle
              key={radius}
              cx={centerX}
              cy={photoY}
              r={radius}
              fill={paper}
              fillOpacity={0.035}
            />
          ))}
          <Rosette
            x={centerX}
            y={photoY}
            radius={240}
            color={gold}
            opacity={0.6}
          />
        </Backdrop>
        {isShown('photo') ? (
          <>
            <Photo
              brand={{ ...brand, color }}
              x={centerX}
              y={photoY}
              size={340}
              ringColor={gold}
            />
            <LogoTile
              uri={logoUri}
              x={centerX + 150}
              y={photoY + 135}
              size={130}
            />
          </>
        ) : (
          <LogoTile uri={logoUri} x={centerX} y={photoY} size={250} />
        )}
        <Box
          bounds={[centerX - TEXT_WIDTH / 2, top + 535, TEXT_WIDTH, 500]}
          gap={8}
          style={styles.column}
        >
          <NameBlock
            name={isShown('name') ? brand.name : ''}
            designation={
              isShown('designation')
                ? joinDetails([brand.designation, brand.city])
                : ''
            }
            width={TEXT_WIDTH}
            fontSize={84}
            nameColor={paper}
            designationColor={paper}
            align="center"
          />
          <CanvasText
            {...smallText}
            text={t('endFrame.invitation')}
            maxFontSize={36}
            weight={600}
            color={gold}
          />
          {isShown('phone') && (
            <PhonePill phone={brand.phone} color={color} scale={layoutScale} />
          )}
          <CanvasText
            {...smallText}
            text={joinDetails([
              isShown('email') ? brand.email : '',
              canvas.regulatoryCategory && brand.agentCode
                ? t('posters:agentCode', { code: brand.agentCode })
                : '',
            ])}
            maxFontSize={32}
            weight={500}
            color={paper}
          />
        </Box>
      </CanvasScaleContext.Provider>
      {canvas.regulatoryCategory === 'fund' && (
        <FundIdentityBand brand={brand} width={canvas.width} scale={scale} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', justifyContent: 'space-evenly' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: posterColors.paper,
  },
});
