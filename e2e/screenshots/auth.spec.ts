import { generateEmail, PASSWORD } from "../support/factories";
import { test } from "../support/screenshotFixtures";

test("sign in and sign up", async ({ phone, t, captureScreen }) => {
  await phone.page.goto("/");
  await phone.getField(t("common.email")).waitFor();
  await captureScreen("auth-sign-in");
  await phone.tapButton(t("auth.createCompany"));
  await phone.tapButton(t("auth.signUp"));
  await captureScreen("auth-sign-up-errors");
});

test("join and password reset", async ({ phone, t, captureScreen }) => {
  await phone.page.goto("/");
  await phone.tapButton(t("auth.joinWithCode"));
  await phone.fillFields({
    [t("auth.inviteCode")]: "7KQ2M-XW9RD",
    [t("auth.yourName")]: "Lena Schulz",
    [t("common.email")]: generateEmail(),
    [t("auth.password")]: PASSWORD,
  });
  await phone.tapButton(t("auth.join"));
  await phone.getText(t("errors.codes.invite_invalid")).waitFor();
  await captureScreen("auth-join-unknown-code");
  await phone.goBack();
  await phone.tapButton(t("auth.forgotPassword"));
  await captureScreen("auth-forgot-password");
  await phone.fillFields({ [t("common.email")]: generateEmail() });
  await phone.tapButton(t("auth.sendCode"));
  await phone.getField(t("auth.code")).waitFor();
  await captureScreen("auth-reset-password");
});
