import type { ProjectRecordEditorParams } from "../../types/navigation";
import { declareScreen } from "../placeholder";

export const paymentRoutes = {
  PaymentForm: declareScreen<ProjectRecordEditorParams>(),
};
