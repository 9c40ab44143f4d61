import type { ReactElement } from 'react';
import { BrandPhoto, type Brand } from '../../../brand';
import { Box, useCanvasScale } from './canvas';

interface PhotoProps {
  brand: Brand;
  /** The center. */
  x: number;
  y: number;
  size: number;
  ringColor: string;
}

export function Photo({ x, y, ...photoProps }: PhotoProps): ReactElement {
  const scale = useCanvasScale();
  const { size } = photoProps;
  return (
    <Box bounds={[x - size / 2, y - size / 2, size, size]}>
      <BrandPhoto {...photoProps} scale={scale} />
    </Box>
  );
}
