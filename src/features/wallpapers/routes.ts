import { defineScreen, type RouteTable } from '../../navigation/routeTable';
import type { Wallpaper } from './wallpapers';

export type WallpaperParamList = {
  Wallpapers: undefined;
  WallpaperDetail: { wallpaper: Wallpaper };
};

export const wallpaperRoutes: RouteTable<WallpaperParamList> = {
  Wallpapers: defineScreen(() => import('./screens/WallpapersScreen')),
  WallpaperDetail: defineScreen(
    () => import('./screens/WallpaperDetailScreen'),
  ),
};
