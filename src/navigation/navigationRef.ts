import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList, TabParamList } from './types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Closes every stacked screen and shows the tab. */
export function openTab(tabName: keyof TabParamList): void {
  navigationRef.navigate(
    'Main',
    { screen: 'Tabs', params: { screen: tabName } },
    { pop: true },
  );
}
