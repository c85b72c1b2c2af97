import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { EmailField, NewPasswordField, OwnNameField, SubmitButton } from "./AuthFields";
import { AuthLayout } from "./AuthLayout";
import { oneTimeCode } from "./oneTimeCode";
import { useAuthSubmit } from "./useAuthSubmit";
import { FormTextField } from "../../components";
import { useAppDispatch } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { authenticateMember } from "../../store/thunks/sessionThunks";
import { newPassword, requiredEmail, requiredText } from "../../utils/validators";

const joinSchema = z.object({
  inviteCode: oneTimeCode,
  name: requiredText,
  email: requiredEmail,
  password: newPassword,
});

export function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useValidatedForm(joinSchema, { inviteCode: "", name: "", email: "", password: "" });
  const [joinCompany, isSubmitting] = useAuthSubmit(
    form,
    (body) => dispatch(authenticateMember({ path: "/auth/join", body })),
    { invite_invalid: "inviteCode", invite_used: "inviteCode", invite_expired: "inviteCode" },
  );

  return (
    <AuthLayout form={form} title={t("auth.joinTitle")} hasBackButton>
      <FormTextField
        name="inviteCode"
        label={t("auth.inviteCode")}
        hint={t("auth.inviteCodeHint")}
        kind="code"
      />
      <OwnNameField />
      <EmailField />
      <NewPasswordField label={t("auth.password")} onSubmitEditing={joinCompany} />
      <SubmitButton label={t("auth.join")} isBusy={isSubmitting} onPress={joinCompany} />
    </AuthLayout>
  );
}
