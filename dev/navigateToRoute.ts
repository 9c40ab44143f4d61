import { CommonActions } from '@react-navigation/native';
import { featureRoutes } from '../src/navigation/featureRoutes';
import { navigationRef, openTab } from '../src/navigation/navigationRef';
import type { TabParamList } from '../src/navigation/types';

/** Opens a stack screen or a tab by name, for tests. */
export function navigateToRoute(routeName: string, params?: object): void {
  if (routeName in featureRoutes) {
    navigationRef.dispatch(CommonActions.navigate(routeName, params));
  } else {
    openTab(routeName as keyof TabParamList);
  }
}

/** Undefined until the navigator has mounted. */
export function getRouteName(): string | undefined {
  return navigationRef.isReady()
    ? navigationRef.getCurrentRoute()?.name
    : undefined;
}
