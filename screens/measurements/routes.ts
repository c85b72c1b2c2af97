import { MeasurementEditorScreen } from "./MeasurementEditorScreen";

export const measurementRoutes = { MeasurementEditor: MeasurementEditorScreen };
