import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ChartLegend, RingChart } from '../charts';
import { AppText } from '../common';
import { formatRupees } from '../../utils/money';

interface Part {
  label: string;
  amount: number;
}

interface CoverageRingProps {
  percent: number;
  /** Shown under the percentage. */
  caption: string;
  covered: Part;
  missing: Part;
}

/** Shows how much of an amount is provided for and how much is missing. */
export function CoverageRing({
  percent,
  caption,
  covered,
  missing,
}: CoverageRingProps): ReactElement {
  const parts = [
    { ...covered, color: 'emerald' },
    { ...missing, color: 'amber' },
  ] as const;
  return (
    <>
      <View style={styles.ring}>
        <RingChart
          size={148}
          strokeWidth={14}
          segments={parts.map(({ color, amount }) => ({
            color,
            value: amount,
          }))}
          accessibilityLabel={`${percent}% ${caption}`}
        >
          <AppText
            variant="heading"
            weight={800}
            maxFontSizeMultiplier={1.3}
          >{`${percent}%`}</AppText>
          <AppText
            variant="caption"
            tone="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            {caption}
          </AppText>
        </RingChart>
      </View>
      <ChartLegend
        isVertical
        items={parts.map(({ label, color, amount }) => ({
          label,
          color,
          valueText: formatRupees(amount),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', paddingVertical: spacing.xs },
});
