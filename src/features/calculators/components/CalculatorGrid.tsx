import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  AppText,
  Card,
  IconBadge,
  Touchable,
} from '../../../components/common';
import { spacing } from '../../../theme';
import { getBadge, type CalculatorId } from '../catalog';

/** Holds the longest word of a name, such as "performance", at the normal font size. */
const MIN_TILE_WIDTH = 80;
const MAX_COLUMN_COUNT = 4;
const HORIZONTAL_INSET = 42;

interface CalculatorGridProps {
  ids: CalculatorId[];
  onSelect: (id: CalculatorId) => void;
}

export function CalculatorGrid({
  ids,
  onSelect,
}: CalculatorGridProps): ReactElement {
  const { t } = useTranslation('calculators');
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    (width - HORIZONTAL_INSET) / (MIN_TILE_WIDTH * fontScale),
  );
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  return (
    <Card isPadded={false} style={styles.grid}>
      {ids.map(id => (
        <Touchable
          key={id}
          label={t(`names.${id}`)}
          accessibilityHint={t(`descriptions.${id}`)}
          onPress={() => onSelect(id)}
          style={[
            styles.tile,
            { width: `${Math.floor(1000 / columnCount) / 10}%` },
          ]}
        >
          <IconBadge {...getBadge(id)} size={44} />
          <AppText variant="caption" weight={500} align="center">
            {t(`names.${id}`)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  tile: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: spacing.xxs,
  },
});
