import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../../components/common';
import { getTint, radii, spacing, useTheme } from '../../../theme';
import { formatClock } from '../mockSession';

const WARNING_THRESHOLD_MS = 5 * 60_000;

export function CountdownClock({
  remainingMs,
}: {
  remainingMs: number;
}): ReactElement {
  const { t } = useTranslation('learn');
  const { accents } = useTheme().colors;
  const isEnding = remainingMs <= WARNING_THRESHOLD_MS;
  const color = isEnding ? accents.red : accents.emerald;
  const time = formatClock(remainingMs);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('mock.timeLeft', { time })}
      style={[styles.clock, { backgroundColor: getTint(color) }]}
    >
      <Icon
        name={isEnding ? 'alarm' : 'time-outline'}
        size={16}
        color={color}
      />
      <AppText
        variant="subtitle"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.time}
      >
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    marginRight: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  time: { fontVariant: ['tabular-nums'] },
});
