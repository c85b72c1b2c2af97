import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { EmailField, NewPasswordField, OwnNameField, SubmitButton } from "./AuthFields";
import { AuthLayout } from "./AuthLayout";
import { useAuthSubmit } from "./useAuthSubmit";
import { FormTextField } from "../../components";
import { useAppDispatch } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { toLanguage } from "../../locales";
import { authenticateMember } from "../../store/thunks/sessionThunks";
import { newPassword, requiredEmail, requiredText } from "../../utils/validators";

const signUpSchema = z.object({
  companyName: requiredText,
  name: requiredText,
  email: requiredEmail,
  password: newPassword,
});

export function SignUpScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useValidatedForm(signUpSchema, {
    companyName: "",
    name: "",
    email: "",
    password: "",
  });
  const [signUp, isSubmitting] = useAuthSubmit(form, (values) => {
    const body = { ...values, language: toLanguage(i18n.language) };
    return dispatch(authenticateMember({ path: "/auth/signup", body }));
  });

  return (
    <AuthLayout form={form} title={t("auth.createCompany")} hasBackButton>
      <FormTextField name="companyName" label={t("auth.companyName")} kind="name" />
      <OwnNameField />
      <EmailField />
      <NewPasswordField label={t("auth.password")} onSubmitEditing={signUp} />
      <SubmitButton label={t("auth.signUp")} isBusy={isSubmitting} onPress={signUp} />
    </AuthLayout>
  );
}
