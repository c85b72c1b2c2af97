import { SurveyEntryScreen } from "./SurveyEntryScreen";
import { SurveyScreen } from "./SurveyScreen";

export const surveyRoutes = { Survey: SurveyScreen, SurveyEntryForm: SurveyEntryScreen };
