import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CaptureImage } from '../../../../components/capture';
import { posterColors } from '../../../../theme';
import { Box, useCanvasScale } from './canvas';

interface LogoTileProps {
  uri: string | null;
  /** The center. */
  x: number;
  y: number;
  size: number;
}

/** The logo on white, where any logo is legible. Absent without a logo. */
export function LogoTile({
  uri,
  x,
  y,
  size,
}: LogoTileProps): ReactElement | null {
  const scale = useCanvasScale();
  return uri ? (
    <Box
      bounds={[x - size / 2, y - size / 2, size, size]}
      style={{
        padding: size * 0.1 * scale,
        borderRadius: size * 0.2 * scale,
        backgroundColor: posterColors.paper,
      }}
    >
      <CaptureImage uri={uri} resizeMode="contain" style={styles.logo} />
    </Box>
  ) : null;
}

const styles = StyleSheet.create({
  logo: { width: '100%', height: '100%' },
});
