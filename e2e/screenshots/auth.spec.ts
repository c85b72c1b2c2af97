import { test } from "../support/screenshotFixtures";

test("sign in and sign up", async ({ phone, t, captureScreen }) => {
  await phone.page.goto("/");
  await phone.getField(t("common.email")).waitFor();
  await captureScreen("auth-sign-in");
  await phone.tapButton(t("auth.createCompany"));
  await phone.tapButton(t("auth.signUp"));
  await captureScreen("auth-sign-up-errors");
});
