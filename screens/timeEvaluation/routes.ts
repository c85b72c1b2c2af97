import { declareScreen } from "../placeholder";

export const timeEvaluationRoutes = {
  TimeEvaluation: declareScreen<undefined>(),
};
