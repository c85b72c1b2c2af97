import { StepTemplateFormScreen } from "./StepTemplateFormScreen";
import { StepTemplatesScreen } from "./StepTemplatesScreen";

export const stepRoutes = {
  StepTemplates: StepTemplatesScreen,
  StepTemplateForm: StepTemplateFormScreen,
};
