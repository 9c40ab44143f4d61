import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { DrawerNavigator } from './DrawerNavigator';
import { featureRoutes } from './featureRoutes';
import { renderScreenLayout } from './renderScreenLayout';
import type { RouteDefinition } from './routeTable';

const Stack = createNativeStackNavigator();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="Main" component={DrawerNavigator} />
      {Object.entries<RouteDefinition>(featureRoutes).map(
        ([name, { component, isModal }]) => (
          // A native modal presentation would cover the app's dialogs and toasts on iOS.
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ animation: isModal ? 'slide_from_bottom' : 'default' }}
          />
        ),
      )}
    </Stack.Navigator>
  );
}
