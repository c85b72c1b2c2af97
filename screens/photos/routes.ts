import { CameraScreen } from "./CameraScreen";
import { PhotoFormScreen } from "./PhotoFormScreen";
import { PhotoViewerScreen } from "./PhotoViewerScreen";

export const photoRoutes = {
  Camera: CameraScreen,
  PhotoForm: PhotoFormScreen,
  // A swipe to the right shows the previous photo, so only one from the edge goes back.
  PhotoViewer: { screen: PhotoViewerScreen, options: { fullScreenGestureEnabled: false } },
};
