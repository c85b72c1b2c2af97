import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { EmailField, NewPasswordField, SubmitButton } from "./AuthFields";
import { AuthLayout } from "./AuthLayout";
import { oneTimeCode } from "./oneTimeCode";
import { useAuthSubmit } from "./useAuthSubmit";
import { FormTextField, Notice } from "../../components";
import { useAppDispatch } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { authenticateMember } from "../../store/thunks/sessionThunks";
import { newPassword, requiredEmail } from "../../utils/validators";

const resetSchema = z.object({ email: requiredEmail, code: oneTimeCode, password: newPassword });

type ResetPasswordProps = StaticScreenProps<{ email: string; isMailRequested?: boolean }>;

export function ResetPasswordScreen({ route }: ResetPasswordProps): ReactElement {
  const { email, isMailRequested } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useValidatedForm(resetSchema, { email, code: "", password: "" });
  const [resetPassword, isSubmitting] = useAuthSubmit(
    form,
    (body) => dispatch(authenticateMember({ path: "/auth/reset-password", body })),
    { reset_code_invalid: "code" },
  );

  return (
    <AuthLayout form={form} title={t("auth.resetTitle")} hasBackButton>
      {isMailRequested ? (
        <Notice tone="success" icon="email-check-outline" message={t("auth.codeSent", { email })} />
      ) : (
        <EmailField />
      )}
      <FormTextField name="code" label={t("auth.code")} kind="code" autoComplete="one-time-code" />
      <NewPasswordField label={t("auth.newPassword")} onSubmitEditing={resetPassword} />
      <SubmitButton label={t("auth.saveAndSignIn")} isBusy={isSubmitting} onPress={resetPassword} />
    </AuthLayout>
  );
}
