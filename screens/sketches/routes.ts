import { SketchEditorScreen } from "./SketchEditorScreen";

export const sketchRoutes = {
  // On iOS, a stroke from left to right would otherwise swipe the screen away.
  SketchEditor: { screen: SketchEditorScreen, options: { gestureEnabled: false } },
};
