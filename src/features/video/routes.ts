import type { Template } from '../../api/endpoints/templates';
import { defineScreen, type RouteTable } from '../../navigation/routeTable';
import type { PosterSettings } from '../posters';

export interface VideoDraft {
  creationId: string;
  template: Template;
  settings: PosterSettings;
}

export type VideoParamList = {
  /** Stores the video as a Creation and gives way to the Share screen. */
  VideoExport: VideoDraft & { shouldSaveToGallery: boolean };
};

export const videoRoutes: RouteTable<VideoParamList> = {
  VideoExport: defineScreen(() => import('./screens/VideoExportScreen')),
};
