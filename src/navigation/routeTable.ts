import { lazy, type ComponentType } from 'react';

export interface RouteDefinition {
  component: ComponentType;
  isModal: boolean;
}

export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;

/** Each screen declares its own `ScreenProps`, which the navigator supplies. */
type ScreenLoader = () => Promise<{ default: ComponentType<never> }>;

/** The screen's module loads when the route first opens. */
export function defineScreen(loadScreen: ScreenLoader): RouteDefinition {
  return {
    component: lazy(loadScreen as () => Promise<{ default: ComponentType }>),
    isModal: false,
  };
}

/** A screen that slides up from the bottom, for forms. */
export function defineModal(loadScreen: ScreenLoader): RouteDefinition {
  return { ...defineScreen(loadScreen), isModal: true };
}
