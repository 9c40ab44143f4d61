import type { ReactElement } from 'react';
import { storageKeys } from '../browser/storageKeys';

export const screenSizes = [
  { width: 390, height: 844 },
  { width: 360, height: 740 },
  { width: 320, height: 640 },
];

const fontScales = [1, 1.3, 2];

interface DisplayControlsProps {
  sizeIndex: number;
  onSizeChange(sizeIndex: number): void;
  onBack(): void;
  onRestart(): void;
}

export function DisplayControls({
  sizeIndex,
  onSizeChange,
  onBack,
  onRestart,
}: DisplayControlsProps): ReactElement {
  return (
    <div className="toolbar">
      <button onClick={onBack}>Android Back</button>
      <button onClick={onRestart}>Restart app</button>
      <select
        aria-label="Screen width"
        value={sizeIndex}
        onChange={event => onSizeChange(Number(event.target.value))}
      >
        {screenSizes.map(({ width }, index) => (
          <option key={width} value={index}>
            {width} dp
          </option>
        ))}
      </select>
      <select
        aria-label="Font scale"
        defaultValue={localStorage.getItem(storageKeys.fontScale) ?? 1}
        onChange={event => {
          localStorage.setItem(storageKeys.fontScale, event.target.value);
          onRestart();
        }}
      >
        {fontScales.map(fontScale => (
          <option key={fontScale} value={fontScale}>
            Font {fontScale * 100} %
          </option>
        ))}
      </select>
    </div>
  );
}
