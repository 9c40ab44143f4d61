import { useDrawerStatus } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Avatar, IconBadge, Touchable } from '../components/common';
import { useBrand } from '../features/brand';
import { createStyles, MIN_TOUCH_SIZE, SCREEN_GUTTER, spacing } from '../theme';
import { destinations, type DestinationName } from './destinations';
import { openTab } from './navigationRef';

const MENU_GROUPS: Record<'clients' | 'brand' | 'tools', DestinationName[]> = {
  clients: ['today', 'tasks', 'goals', 'sendToMany', 'directMessage'],
  brand: ['creations', 'card', 'website', 'calendar'],
  tools: ['learn', 'reference', 'banking', 'wallpapers', 'settings'],
};

const GROUP_NAMES = Object.keys(MENU_GROUPS) as (keyof typeof MENU_GROUPS)[];

export function DrawerMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const brand = useBrand();

  function closeAndOpen(open: () => void): void {
    onClose();
    open();
  }

  return (
    <View style={styles.menu} aria-hidden={!isOpen}>
      <Touchable
        label={t('tabs.Profile')}
        onPress={() => closeAndOpen(() => openTab('Profile'))}
        style={[styles.header, { paddingTop: insets.top + spacing.lg }]}
      >
        <Avatar name={brand?.name ?? ''} imageUri={brand?.photoUri} size={48} />
        <View style={styles.text}>
          <AppText variant="subtitle" numberOfLines={2}>
            {brand?.name ?? t('appName')}
          </AppText>
          <AppText variant="caption" tone="textSecondary" numberOfLines={1}>
            {brand?.designation || t('menu.viewProfile')}
          </AppText>
        </View>
      </Touchable>
      <ScrollView
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}
      >
        {GROUP_NAMES.map(groupName => (
          <View key={groupName}>
            <AppText
              variant="label"
              tone="textSecondary"
              role="heading"
              style={styles.groupTitle}
            >
              {t(`menu.${groupName}`)}
            </AppText>
            {MENU_GROUPS[groupName].map(name => {
              const { icon, accent, open } = destinations[name];
              const label = t(`destinations.${name}`);
              return (
                <Touchable
                  key={name}
                  label={label}
                  onPress={() => closeAndOpen(open)}
                  style={styles.item}
                >
                  <IconBadge
                    icon={icon}
                    accent={accent}
                    size={34}
                    shape="square"
                  />
                  <AppText weight={500} style={styles.text}>
                    {label}
                  </AppText>
                </Touchable>
              );
            })}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  menu: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: SCREEN_GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  groupTitle: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    paddingHorizontal: SCREEN_GUTTER,
  },
}));
