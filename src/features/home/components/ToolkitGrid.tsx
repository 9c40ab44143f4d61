import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  AppText,
  Card,
  IconBadge,
  Touchable,
} from '../../../components/common';
import {
  destinations,
  type DestinationName,
} from '../../../navigation/destinations';
import { SCREEN_GUTTER, spacing } from '../../../theme';

const TILES: DestinationName[] = [
  'posters',
  'calculators',
  'clients',
  'learn',
  'reference',
  'wallpapers',
  'banking',
  'card',
];

/** The width that the longest label needs at the normal font size. */
const MIN_TILE_WIDTH = 71;

export function ToolkitGrid(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasFourColumns =
    (width - 2 * SCREEN_GUTTER) / 4 >= MIN_TILE_WIDTH * fontScale;
  return (
    <Card isPadded={false} style={styles.grid}>
      {TILES.map(name => {
        const { icon, accent, open } = destinations[name];
        const label = t(`destinations.${name}`);
        return (
          <Touchable
            key={name}
            label={label}
            onPress={open}
            style={[styles.tile, !hasFourColumns && styles.wideTile]}
          >
            <IconBadge icon={icon} accent={accent} size={44} />
            <AppText variant="caption" weight={500} align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.xs },
  tile: { width: '25%', alignItems: 'center', gap: 6, paddingVertical: 10 },
  wideTile: { width: '50%' },
});
