/** Each step ends on a screen with the tab bar. */
import { ITEM_NAME } from "./scenario";
import type { Member } from "../../../types/records";
import { generateEmail, PASSWORD } from "../../support/factories";
import { expect } from "../../support/fixtures";
import type { Phone } from "../../support/phone";
import { openSettings } from "../../support/settings";

const INVITE_CODE_PATTERN = /^[A-Z\d]{5}-[A-Z\d]{5}$/;

function fillAccountFields(phone: Phone, name: string): Promise<void> {
  const { t } = phone;
  return phone.fillFields({
    [t("auth.yourName")]: name,
    [t("common.email")]: generateEmail(),
    [t("auth.password")]: PASSWORD,
  });
}

export async function signUp(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.page.goto("/");
  await phone.tapButton(t("auth.createCompany"));
  await phone.fillFields({ [t("auth.companyName")]: "Maler & Fliesen Brandt" });
  await fillAccountFields(phone, "Katrin Brandt");
  await phone.tapButton(t("auth.signUp"));
  await expect(phone.getText(t("projects.empty.title"))).toBeVisible();
}

export async function enterInvoicingData(phone: Phone): Promise<void> {
  const { t } = phone;
  await openSettings(phone, t("settings.company.title"));
  await phone.fillFields({
    [t("common.address.street")]: "Am Hafen 3",
    [t("common.address.postalCode")]: "63067",
    [t("common.address.city")]: "Offenbach",
  });
  await phone.tapButton(t("common.save"));
  await phone.tapRow(t("settings.billing.title"));
  await phone.fillFields({ [t("settings.billing.taxNumber")]: "045 812 34567" });
  await phone.tapButton(t("common.save"));
  await expect(phone.getRow(t("settings.company.title"))).toContainText("Offenbach");
  await phone.goBack();
}

export async function addWallTilingItem(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.tapRow(t("more.catalog"));
  await phone.tapButton(t("catalog.add"));
  await phone.fillFields({
    [t("common.name")]: ITEM_NAME,
    [t("catalog.unitPrice")]: "68,50",
    [t("catalog.formula.label")]: "2*(l+w)*h",
  });
  await phone.tapButton(t("common.save"));
  await expect(phone.getRow(ITEM_NAME)).toContainText("68,50 €");
  await phone.goBack();
}

async function createInviteCode(phone: Phone, role: Member["role"]): Promise<string> {
  const { t } = phone;
  await openSettings(phone, t("team.title"));
  await phone.tapButton(t("team.invite.action"));
  await phone.getControl("radio", t(`common.roles.${role}`)).click();
  await phone.tapButton(t("team.invite.create"));
  const code = await phone.getText(INVITE_CODE_PATTERN).innerText();
  await phone.tapButton(t("common.close"));
  await phone.goBack();
  await phone.goBack();
  return code;
}

export async function inviteAndJoin(
  ownerPhone: Phone,
  phone: Phone,
  role: Member["role"],
  name: string,
): Promise<void> {
  const { t } = phone;
  const code = await createInviteCode(ownerPhone, role);
  await phone.page.goto("/");
  await phone.tapButton(t("auth.joinWithCode"));
  await phone.fillFields({ [t("auth.inviteCode")]: code });
  await fillAccountFields(phone, name);
  await phone.tapButton(t("auth.join"));
  await expect(phone.getText(t("projects.empty.title"))).toBeVisible();
}
