import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SliderProps } from '../../types';

export function Slider({
  activeColor,
  trackColor,
  ...sliderProps
}: SliderProps): ReactElement {
  return (
    <NativeSlider
      {...sliderProps}
      tapToSeek
      minimumTrackTintColor={activeColor}
      maximumTrackTintColor={trackColor}
      thumbTintColor={activeColor}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: 48 } });
