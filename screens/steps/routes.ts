import { declareScreen } from "../placeholder";

export const stepRoutes = {
  StepTemplates: declareScreen<undefined>(),
};
