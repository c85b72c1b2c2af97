import { declareScreen } from "../placeholder";

export const photoRoutes = {
  Camera: declareScreen<{ projectId: string; nodeId?: string }>(),
  PhotoViewer: declareScreen<{ projectId: string; photoId: string; photoIds?: string[] }>(),
};
