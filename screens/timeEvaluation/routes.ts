import { TimeEvaluationDetailScreen } from "./TimeEvaluationDetailScreen";
import { TimeEvaluationScreen } from "./TimeEvaluationScreen";

export const timeEvaluationRoutes = {
  TimeEvaluation: TimeEvaluationScreen,
  TimeEvaluationDetail: TimeEvaluationDetailScreen,
};
