import type { ViewStyle } from 'react-native';
import type { Schemas } from '../../../api/types';

export function getZoneStyle(
  { x, y, w, h }: Schemas['Zone'],
  scale: number,
): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: w * scale,
    height: h * scale,
  };
}
