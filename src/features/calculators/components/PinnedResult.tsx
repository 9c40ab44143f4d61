import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common';
import { createStyles, SCREEN_GUTTER, spacing, useTheme } from '../../../theme';
import { useCalculatorForm } from '../hooks/useCalculatorForm';
import { useTextFormatter } from '../hooks/useTextFormatter';

/** Repeats the headline while the result card is scrolled out of view. */
export function PinnedResult(): ReactElement | null {
  const styles = useStyles();
  const { hero } = useTheme().colors;
  const formatText = useTextFormatter();
  const headline = useCalculatorForm().calculation?.result.headline;
  if (!headline) {
    return null;
  }
  return (
    <View style={styles.bar} aria-hidden>
      <AppText
        variant="caption"
        color={hero.caption}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {formatText(headline.label)}
      </AppText>
      <AppText
        variant="subtitle"
        weight={800}
        color={hero.text}
        align="right"
        maxFontSizeMultiplier={1.2}
        style={styles.value}
      >
        {formatText(headline.value)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ hero }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.sm,
    backgroundColor: hero.gradientStart,
  },
  label: { flex: 1 },
  value: { maxWidth: '70%' },
}));
