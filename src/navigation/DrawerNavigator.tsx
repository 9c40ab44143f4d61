import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../theme';
import { DrawerMenu } from './DrawerMenu';
import { TabNavigator } from './TabNavigator';
import type { DrawerParamList } from './types';

const Drawer = createDrawerNavigator<DrawerParamList>();

const DRAWER_WIDTH = 288;

function renderDrawerMenu({
  navigation,
}: DrawerContentComponentProps): ReactElement {
  return <DrawerMenu onClose={navigation.closeDrawer} />;
}

export function DrawerNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerMenu}
      screenOptions={{
        headerShown: false,
        drawerPosition: 'right',
        drawerType: 'front',
        drawerStyle: {
          width: DRAWER_WIDTH,
          backgroundColor: colors.background,
        },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('actions.close'),
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
