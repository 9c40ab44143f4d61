import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label and its value on one line, or on two when they do not fit. */
export function ValueRow({
  label,
  value,
  isTotal = false,
}: ValueRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'small'}
        tone={isTotal ? 'text' : 'textSecondary'}
        style={styles.text}
      >
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'subtitle' : 'bodyStrong'}
        tone={isTotal ? 'primary' : 'text'}
        style={styles.text}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
