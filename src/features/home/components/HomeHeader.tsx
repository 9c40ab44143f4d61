import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Avatar,
  MenuButton,
  Touchable,
} from '../../../components/common';
import { useNow } from '../../../hooks/useNow';
import { openTab } from '../../../navigation/navigationRef';
import { createStyles, radii, SCREEN_GUTTER, spacing } from '../../../theme';
import { useBrand } from '../../brand';
import { getDayPeriod } from '../greeting';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const brand = useBrand();
  const greeting = t(`greetings.${getDayPeriod(useNow().getHours())}`);
  const name = brand?.name ?? t('welcome');
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Touchable
        label={`${greeting}, ${name}`}
        onPress={() => openTab('Profile')}
        style={styles.identity}
      >
        <View style={styles.ring}>
          <Avatar
            name={brand?.name ?? ''}
            imageUri={brand?.photoUri}
            size={40}
          />
        </View>
        <View style={styles.texts}>
          <AppText
            variant="caption"
            tone="textSecondary"
            maxFontSizeMultiplier={1.4}
          >
            {greeting}
          </AppText>
          <AppText
            variant="subtitle"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {name}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.menu}>
        <MenuButton />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.surfaceBorder,
    borderRadius: radii.pill,
  },
  texts: { flex: 1 },
  menu: { borderRadius: radii.pill, backgroundColor: colors.mutedFill },
}));
