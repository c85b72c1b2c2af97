import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { PasswordFormScreen } from "./PasswordFormScreen";
import { Notice, showToast } from "../../components";
import { useServices } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { Schemas } from "../../types/records";
import { newPassword, requiredText } from "../../utils/validators";
import { CurrentPasswordField, NewPasswordField } from "../auth/AuthFields";

const passwordChangeSchema = z.object({ password: requiredText, newPassword });

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useValidatedForm(passwordChangeSchema, { password: "", newPassword: "" });

  async function changePassword(body: Schemas["PasswordChange"]): Promise<void> {
    await api.sendRequest({ method: "POST", path: "/account/password", body });
    showToast(t("account.password.changed"));
  }

  return (
    <PasswordFormScreen form={form} title={t("account.password.title")} onSubmit={changePassword}>
      <CurrentPasswordField label={t("account.password.current")} />
      <NewPasswordField name="newPassword" label={t("auth.newPassword")} />
      <Notice message={t("account.password.otherDevices")} />
    </PasswordFormScreen>
  );
}
