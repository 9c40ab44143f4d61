import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import type { Task } from '../../../database/records';
import { getTint, radii, spacing, useTheme } from '../../../theme';
import type { TaskGroup } from '../taskGroups';

const TILES = [
  { group: 'overdue', accent: 'red' },
  { group: 'today', accent: 'emerald' },
  { group: 'upcoming', accent: 'blue' },
] as const;

/** Keeps the tiles on one line. */
const MAX_FONT_SCALE = 1.4;

export function TaskCounts({
  groups,
}: {
  groups: Record<TaskGroup, Task[]>;
}): ReactElement {
  const { t } = useTranslation('tasks');
  const { accents } = useTheme().colors;
  return (
    <View style={styles.tiles}>
      {TILES.map(({ group, accent }) => (
        <View
          key={group}
          accessible
          style={[styles.tile, { backgroundColor: getTint(accents[accent]) }]}
        >
          <AppText
            variant="heading"
            weight={800}
            color={accents[accent]}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {String(groups[group].length)}
          </AppText>
          <AppText
            variant="label"
            tone="textOnTint"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t(`groups.${group}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});
