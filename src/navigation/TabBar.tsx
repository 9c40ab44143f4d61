import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../components/common';
import { createStyles, spacing, useTheme } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS: Record<
  keyof TabParamList,
  { active: IconName; inactive: IconName }
> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Posters: { active: 'images', inactive: 'images-outline' },
  Calculators: { active: 'calculator', inactive: 'calculator-outline' },
  Clients: { active: 'people', inactive: 'people-outline' },
  Profile: { active: 'person', inactive: 'person-outline' },
};

/** Tabs share the width by label length, so that the longest label fits at 320 dp. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParamList;
        const isActive = index === state.index;
        const color = isActive ? colors.primary : colors.textSecondary;
        const label = t(`tabs.${tabName}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(tabName)}
            style={styles.tab}
          >
            <Icon
              name={TAB_ICONS[tabName][isActive ? 'active' : 'inactive']}
              size={23}
              color={color}
            />
            <AppText
              variant="caption"
              weight={isActive ? 600 : 500}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: 54,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
