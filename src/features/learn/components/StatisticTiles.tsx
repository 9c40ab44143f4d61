import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText, IconBadge, type IconName } from '../../../components/common';
import { createStyles, radii, spacing, type AccentName } from '../../../theme';

/** Four labels fit side by side from this screen width, in units of the font scale. */
const MIN_SINGLE_ROW_WIDTH = 300;

interface StatisticTile {
  label: string;
  value: string;
  icon: IconName;
  accent: AccentName;
}

export function StatisticTiles({
  tiles,
}: {
  tiles: StatisticTile[];
}): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value, icon, accent }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, !isSingleRow && styles.wideTile]}
        >
          <IconBadge icon={icon} accent={accent} size={28} />
          <AppText variant="subtitle" weight={800}>
            {value}
          </AppText>
          <AppText variant="caption" tone="textSecondary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
  wideTile: { flexBasis: '40%' },
}));
