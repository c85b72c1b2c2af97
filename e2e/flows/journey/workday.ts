import { PAINTER_NAME, PROJECT_NAME, setWorkdayTime, TILER_NAME } from "./scenario";
import { dragProjectOver, getCell } from "../../support/board";
import { expect } from "../../support/fixtures";
import type { Phone } from "../../support/phone";

const CHAT_MESSAGE = "Die Decke ist fertig.";
const MATERIAL_NAME = "Fliesenkreuze";

async function tapButtonAt(phone: Phone, time: string, name: string): Promise<void> {
  await expect(phone.getControl("button", name)).toBeEnabled();
  await setWorkdayTime(phone, time);
  await phone.tapButton(name);
}

/** Starts and ends on the Today tab. */
async function submitDailyReport(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.tapRow(t("dailyReports.report"));
  await phone.tapButton(t("dailyReports.submit"));
  await expect(phone.getControl("button", t("dailyReports.savePdf"))).toBeVisible();
  await phone.goBack();
}

export async function planWorkers(phone: Phone): Promise<void> {
  await phone.openTab(phone.t("common.tabs.Planning"));
  for (const workerName of [PAINTER_NAME, TILER_NAME]) {
    const mondayCell = getCell(phone, workerName, 0);
    await dragProjectOver(phone, PROJECT_NAME, mondayCell);
    await phone.page.mouse.up();
    await expect(mondayCell).toHaveAccessibleName(new RegExp(PROJECT_NAME));
  }
}

export async function openPlannedDay(phone: Phone): Promise<void> {
  await phone.openTab(phone.t("common.tabs.Today"));
  await expect(phone.getRow(`${PROJECT_NAME} Lindenstraße 14`)).toBeVisible();
}

/** Records 0:30 h of travel and 8:00 h of work, with an app restart during the break. */
export async function recordTilerDay(phone: Phone): Promise<void> {
  const { t } = phone;
  await tapButtonAt(phone, "07:00", t("time.kinds.travel"));
  await tapButtonAt(phone, "07:30", t("time.timer.arrived"));
  await tapButtonAt(phone, "12:00", t("time.break"));
  await expect(phone.getControl("button", t("time.timer.resume"))).toBeEnabled();
  await phone.restartApp();
  await phone.openTab(t("common.tabs.Today"));
  await tapButtonAt(phone, "12:30", t("time.timer.resume"));
  await phone.tapButton(t("projects.quickActions.material"));
  await phone.fillFields({ [t("usages.name")]: MATERIAL_NAME, [t("usages.quantity")]: "200" });
  await phone.tapButton(t("common.save"));
  await tapButtonAt(phone, "16:00", t("time.timer.stop"));
  await submitDailyReport(phone);
}

/** Records 5:00 h of work. */
export async function recordPainterDay(phone: Phone): Promise<void> {
  await tapButtonAt(phone, "07:00", phone.t("time.timer.start"));
  await tapButtonAt(phone, "12:00", phone.t("time.timer.stop"));
  await submitDailyReport(phone);
}

export async function sendChatMessage(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.openTab(t("common.tabs.Projects"));
  await phone.openProject(PROJECT_NAME, t("projects.tabs.chat"));
  await phone.fillFields({ [t("chat.message")]: CHAT_MESSAGE });
  await phone.tapButton(t("chat.send"));
}

/** Ends on the project's Overview tab. */
export async function reviewDay(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.openTab(t("common.tabs.Projects"));
  await phone.openProject(PROJECT_NAME, t("projects.tabs.chat"));
  await expect(phone.getText(CHAT_MESSAGE)).toBeVisible();
  await phone.openTab(t("projects.tabs.materials"));
  await expect(phone.getRow(MATERIAL_NAME)).toContainText(TILER_NAME);
  await phone.openTab(t("projects.tabs.overview"));
  await expect(phone.getRow(t("costs.soFar"))).toContainText("13,5 Std.");
  await expect(phone.getRow(t("dailyReports.counts.submitted", { count: 2 }))).toBeVisible();
}
