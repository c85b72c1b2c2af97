import { ChangeEmailScreen } from "./ChangeEmailScreen";
import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { DataProtectionScreen } from "./DataProtectionScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { DeleteCompanyScreen } from "./DeleteCompanyScreen";

export const accountRoutes = {
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  DataProtection: DataProtectionScreen,
  DeleteAccount: DeleteAccountScreen,
  DeleteCompany: DeleteCompanyScreen,
};
