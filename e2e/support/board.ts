import { expect, type Locator } from "@playwright/test";

import type { Phone } from "./phone";
import type { ApiUser } from "../../dev/seed/apiUser";
import { getWeekStart, listWeekDates, toLocalDate } from "../../domain/calendar";

/** Returns the dates of the week that the board shows first. */
export function listCurrentWeekDates(): string[] {
  return listWeekDates(getWeekStart(toLocalDate(Date.now(), "Europe/Berlin")));
}

export function getCell({ page }: Phone, rowName: string, dayIndex: number): Locator {
  return page
    .locator(`[role=button][aria-label^="${rowName}, "]`)
    .filter({ visible: true })
    .nth(dayIndex);
}

/** Opens the board as `user`, goes offline, and plans the only project from Monday to Friday. */
export async function planWeekOffline(
  phone: Phone,
  user: ApiUser,
  memberName: string,
): Promise<void> {
  await phone.openAs(user);
  await phone.openTab("Planning");
  await phone.goOffline();
  await getCell(phone, memberName, 0).click();
  await phone.tapButton("Mon to Fri");
  await phone.tapButton("Save");
}

export async function movePointerTo({ page }: Phone, target: Locator): Promise<void> {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 12 });
}

/** Drags a project from the tray over `cell`, and keeps holding it. */
export async function dragProjectOver(phone: Phone, name: string, cell: Locator): Promise<void> {
  await phone.getText(name).last().hover();
  await phone.page.mouse.down();
  await movePointerTo(phone, cell);
}

/** Holds the entry in `cell` until it can be dragged. */
export async function holdEntry({ page }: Phone, cell: Locator): Promise<void> {
  await cell.hover();
  await page.mouse.down();
  await expect(page.getByTestId("drag-preview")).toBeVisible();
}
