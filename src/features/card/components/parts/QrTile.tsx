import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Icon } from '../../../../components/common';
import { posterColors } from '../../../../theme';
import { cardColors } from '../../../../theme/cardColors';
import { Box, CanvasText, useCanvasScale } from './canvas';

const TILE_SIZE = 440;
const CODE_SIZE = 380;

/** Level L has the largest modules, and a code on a screen is not soiled or torn. */
export function ContactQrCode({
  value,
  size,
}: {
  value: string;
  size: number;
}): ReactElement {
  return (
    <QRCode
      value={value}
      size={size}
      ecl="L"
      color={cardColors.qrCode}
      backgroundColor={posterColors.paper}
    />
  );
}

interface QrTileProps {
  value: string | null;
  /** The center of the tile, which is 440 pixels square. The caption takes 70 more below it. */
  x: number;
  y: number;
  captionColor: string;
}

export function QrTile({
  value,
  x,
  y,
  captionColor,
}: QrTileProps): ReactElement {
  const { t } = useTranslation('card');
  const scale = useCanvasScale();
  const left = x - TILE_SIZE / 2;
  const top = y - TILE_SIZE / 2;
  return (
    <>
      <Box
        bounds={[left, top, TILE_SIZE, TILE_SIZE]}
        style={{ ...styles.tile, borderRadius: 28 * scale }}
      >
        {value ? (
          <ContactQrCode value={value} size={CODE_SIZE * scale} />
        ) : (
          <Icon
            name="qr-code"
            size={CODE_SIZE * scale}
            color={posterColors.ink}
          />
        )}
      </Box>
      <Box bounds={[left, top + TILE_SIZE + 14, TILE_SIZE, 56]}>
        <CanvasText
          text={t('scanToSave')}
          width={TILE_SIZE}
          maxHeight={56}
          maxFontSize={34}
          maxLineCount={1}
          weight={600}
          color={captionColor}
          align="center"
        />
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', backgroundColor: posterColors.paper },
});
