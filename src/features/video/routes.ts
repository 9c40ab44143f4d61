import type { Template } from '../../api/endpoints/templates';
import { defineScreen, type RouteTable } from '../../navigation/routeTable';
import type { PosterSettings } from '../posters';

export interface VideoDraft {
  creationId: string;
  template: Template;
  settings: PosterSettings;
}

export interface VideoExportRequest extends VideoDraft {
  shouldSaveToGallery: boolean;
  /** The server's render, when an interrupted export had already started one. */
  videoId?: string;
}

export type VideoParamList = {
  /** Stores the video as a Creation and gives way to the Share screen. */
  VideoExport: VideoExportRequest;
};

export const videoRoutes: RouteTable<VideoParamList> = {
  VideoExport: defineScreen(() => import('./screens/VideoExportScreen')),
};
