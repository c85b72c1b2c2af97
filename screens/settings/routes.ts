import { declareScreen } from "../placeholder";

export const settingsRoutes = {
  Settings: declareScreen<undefined>(),
  CompanyForm: declareScreen<undefined>(),
  BillingSettingsForm: declareScreen<undefined>(),
};
