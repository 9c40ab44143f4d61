import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  label: string;
  color?: string;
}

export function ProgressBar({
  fraction,
  label,
  color,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.cardBorder }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: color ?? colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
});
