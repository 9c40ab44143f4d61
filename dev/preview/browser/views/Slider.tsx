import type { CSSProperties, ReactElement } from 'react';
import type { SliderProps } from '../../../../src/platform/types';

export function Slider(props: SliderProps): ReactElement {
  const { value, minimumValue, maximumValue } = props;
  const fraction = (value - minimumValue) / (maximumValue - minimumValue);
  const cssVariables = {
    '--active-color': props.activeColor,
    '--track-color': props.trackColor,
    '--active-length': `${fraction * 100}%`,
  };

  return (
    <input
      type="range"
      className="system-slider"
      style={cssVariables as CSSProperties}
      aria-label={props.accessibilityLabel}
      min={minimumValue}
      max={maximumValue}
      step={props.step}
      value={value}
      onChange={event => props.onValueChange(event.target.valueAsNumber)}
    />
  );
}
