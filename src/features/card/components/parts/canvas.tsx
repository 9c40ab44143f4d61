import {
  createContext,
  useContext,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { FittedText } from '../../../../components/capture';

/** Display units per image pixel. Every part takes its sizes in image pixels. */
export const CanvasScaleContext = createContext(1);

export function useCanvasScale(): number {
  return useContext(CanvasScaleContext);
}

interface BoxProps extends PropsWithChildren {
  /** x, y, width and height within the parent. */
  bounds: [number, number, number, number];
  gap?: number;
  style?: ViewStyle;
}

/** A positioned column that centers its children vertically. */
export function Box({
  bounds: [x, y, width, height],
  gap = 0,
  style,
  children,
}: BoxProps): ReactElement {
  const scale = useCanvasScale();
  return (
    <View
      style={[
        styles.box,
        {
          left: x * scale,
          top: y * scale,
          width: width * scale,
          height: height * scale,
          gap: gap * scale,
        },
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** Absent when `text` is empty. */
export function CanvasText(
  props: Omit<ComponentProps<typeof FittedText>, 'scale'>,
): ReactElement | null {
  const scale = useCanvasScale();
  return props.text ? <FittedText {...props} scale={scale} /> : null;
}

const styles = StyleSheet.create({
  box: { position: 'absolute', justifyContent: 'center' },
});
