import { AbsenceFormScreen } from "./AbsenceFormScreen";
import { AssignmentFormScreen } from "./AssignmentFormScreen";

export const planningRoutes = {
  AbsenceForm: AbsenceFormScreen,
  AssignmentForm: AssignmentFormScreen,
};
