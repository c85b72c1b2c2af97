import { expect, type Locator } from "@playwright/test";

import type { Phone } from "./phone";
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
