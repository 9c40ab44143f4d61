import type { Occasion } from '../../api/endpoints/templates';
import type { Creation } from '../../database/records';
import {
  defineModal,
  defineScreen,
  type RouteTable,
} from '../../navigation/routeTable';
import type { PosterBase } from './posterBase';

export type PosterParamList = {
  Editor: PosterBase & { heading?: string; creation?: Creation };
  Creations: undefined;
  Favourites: undefined;
  OccasionCalendar: undefined;
  OccasionPosters: { occasion: Occasion };
  TemplatePicker: undefined;
};

export const posterRoutes: RouteTable<PosterParamList> = {
  Editor: defineScreen(() => import('./screens/EditorScreen')),
  Creations: defineScreen(() => import('./screens/CreationsScreen')),
  Favourites: defineScreen(() => import('./screens/FavouritesScreen')),
  OccasionCalendar: defineScreen(
    () => import('./screens/OccasionCalendarScreen'),
  ),
  OccasionPosters: defineScreen(
    () => import('./screens/OccasionPostersScreen'),
  ),
  TemplatePicker: defineModal(() => import('./screens/TemplatePickerScreen')),
};
