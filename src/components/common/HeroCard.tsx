import { memo, useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';

interface HeroCardProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

const HeroGradient = memo(function HeroGradientView(): ReactElement {
  const styles = useStyles();
  const { hero } = useTheme().colors;
  const gradientId = `hero${useId().replace(/\W/g, '')}`;
  return (
    <View style={[StyleSheet.absoluteFill, styles.gradient]} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={hero.gradientStart} />
            <Stop offset="1" stopColor={hero.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

/** The emerald gradient card. Text on it uses `colors.hero`. */
export function HeroCard({ style, children }: HeroCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <HeroGradient />
      {children}
    </View>
  );
}

interface HeroValueProps {
  caption: string;
  value: string;
  /** Shown beside the value, such as the amount in words. */
  note?: string;
}

const LONG_VALUE_LENGTH = 16;

export function HeroValue({
  caption,
  value,
  note,
}: HeroValueProps): ReactElement {
  const styles = useStyles();
  const { hero } = useTheme().colors;
  return (
    <View>
      <AppText variant="small" color={hero.caption}>
        {caption}
      </AppText>
      <View style={styles.valueRow}>
        <AppText
          variant={value.length > LONG_VALUE_LENGTH ? 'heading' : 'display'}
          color={hero.text}
          maxFontSizeMultiplier={1.3}
          style={styles.value}
        >
          {value}
        </AppText>
        {note !== undefined && (
          <AppText variant="small" color={hero.caption} style={styles.value}>
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface HeroStatistic {
  label: string;
  value: string;
}

export function HeroStatistics({
  statistics,
}: {
  statistics: HeroStatistic[];
}): ReactElement {
  const styles = useStyles();
  const { hero } = useTheme().colors;
  return (
    <View style={styles.strip}>
      {statistics.map(({ label, value }) => (
        <View key={label} style={styles.statistic}>
          <AppText variant="caption" color={hero.caption} align="center">
            {label}
          </AppText>
          <AppText
            variant="bodyStrong"
            weight={700}
            color={hero.text}
            align="center"
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ hero }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.xl,
    overflow: 'hidden',
    backgroundColor: hero.gradientEnd,
  },
  gradient: { zIndex: -1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  value: { flexShrink: 1 },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: hero.strip,
  },
  statistic: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    // The strip clips the divider of the first statistic on each line.
    marginLeft: -1,
    borderLeftWidth: 1,
    borderLeftColor: hero.divider,
  },
}));
