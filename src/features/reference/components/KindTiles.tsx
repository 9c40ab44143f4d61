import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, IconBadge, Touchable } from '../../../components/common';
import { createStyles, radii, spacing } from '../../../theme';
import { groupItems } from '../../../utils/collections';
import {
  KIND_APPEARANCES,
  REFERENCE_KINDS,
  type ReferenceItem,
} from '../kinds';

/** The narrowest tile that holds the longest title word at font scale 1. */
const MIN_TILE_WIDTH = 136;

export function KindTiles({ items }: { items: ReferenceItem[] }): ReactElement {
  const { t } = useTranslation('reference');
  const styles = useStyles();
  const navigation = useNavigation();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const itemsByKind = groupItems(items, item => item.kind);
  return (
    <View style={styles.grid}>
      {REFERENCE_KINDS.map(kind => (
        <Touchable
          key={kind}
          label={t(`kinds.${kind}`)}
          onPress={() => navigation.navigate('ReferenceList', { kind })}
          style={[styles.tile, { minWidth }]}
        >
          <IconBadge {...KIND_APPEARANCES[kind]} size={38} />
          <View style={styles.texts}>
            <AppText variant="smallStrong">{t(`kinds.${kind}`)}</AppText>
            <AppText variant="caption" tone="textSecondary">
              {t('itemCount', { count: itemsByKind.get(kind)?.length ?? 0 })}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 68,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
}));
