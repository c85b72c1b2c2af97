import { CameraScreen } from "./CameraScreen";
import { PhotoFormScreen } from "./PhotoFormScreen";
import { PhotoViewerScreen } from "./PhotoViewerScreen";

export const photoRoutes = {
  Camera: CameraScreen,
  PhotoForm: PhotoFormScreen,
  PhotoViewer: PhotoViewerScreen,
};
