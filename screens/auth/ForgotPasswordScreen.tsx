import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { EmailField, SubmitButton } from "./AuthFields";
import { AuthLayout } from "./AuthLayout";
import { useAuthSubmit } from "./useAuthSubmit";
import { AppText, Button } from "../../components";
import { useServices } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { toLanguage } from "../../locales";
import type { Schemas } from "../../types/records";
import { requiredEmail } from "../../utils/validators";

const requestSchema = z.object({ email: requiredEmail });

export function ForgotPasswordScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const form = useValidatedForm(requestSchema, route.params);
  const [requestCode, isSubmitting] = useAuthSubmit(form, async ({ email }) => {
    const body: Schemas["ResetMailRequest"] = { email, language: toLanguage(i18n.language) };
    await api.sendPublicRequest({ method: "POST", path: "/auth/send-reset-code", body });
    navigation.navigate("ResetPassword", { email, isMailRequested: true });
  });

  return (
    <AuthLayout form={form} title={t("auth.forgotPassword")} hasBackButton>
      <AppText color="textSecondary">{t("auth.forgotPasswordHint")}</AppText>
      <EmailField onSubmitEditing={requestCode} />
      <SubmitButton label={t("auth.sendCode")} isBusy={isSubmitting} onPress={requestCode} />
      <Button
        variant="text"
        label={t("auth.haveCode")}
        onPress={() => navigation.navigate("ResetPassword", form.getValues())}
      />
    </AuthLayout>
  );
}
