import { AboutScreen } from "./AboutScreen";
import { BillingSettingsFormScreen } from "./BillingSettingsFormScreen";
import { CompanyCorrectionScreen } from "./CompanyCorrectionScreen";
import { CompanyFormScreen } from "./CompanyFormScreen";
import { NumberingFormScreen } from "./NumberingFormScreen";
import { SettingsScreen } from "./SettingsScreen";
import { TermsFormScreen } from "./TermsFormScreen";

export const settingsRoutes = {
  Settings: SettingsScreen,
  CompanyForm: CompanyFormScreen,
  BillingSettingsForm: BillingSettingsFormScreen,
  TermsForm: TermsFormScreen,
  NumberingForm: NumberingFormScreen,
  CompanyCorrection: CompanyCorrectionScreen,
  About: AboutScreen,
};
