import type { ReactNode, Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Emulates the system font size, which React Native Web lacks, with the phone's rules for opting out. */
export function installFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  for (const component of [Text, TextInput] as unknown[]) {
    const forwardRefComponent = component as ForwardRefComponent;
    const { render } = forwardRefComponent;
    forwardRefComponent.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
