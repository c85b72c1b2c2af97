import { AbsenceFormScreen } from "./AbsenceFormScreen";
import { AssignmentFormScreen } from "./AssignmentFormScreen";
import { PlanCorrectionScreen } from "./PlanCorrectionScreen";

export const planningRoutes = {
  AbsenceForm: AbsenceFormScreen,
  AssignmentForm: AssignmentFormScreen,
  PlanCorrection: PlanCorrectionScreen,
};
