import type { ComponentType } from 'react';
import { createLazyScreen, type ScreenLoader } from './createLazyScreen';

export interface RouteDefinition {
  component: ComponentType;
  isModal: boolean;
}

export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;

/** The screen's module loads when the route first opens. */
export function defineScreen(loadScreen: ScreenLoader): RouteDefinition {
  return { component: createLazyScreen(loadScreen), isModal: false };
}

/** A screen that slides up from the bottom, for forms. */
export function defineModal(loadScreen: ScreenLoader): RouteDefinition {
  return { ...defineScreen(loadScreen), isModal: true };
}
