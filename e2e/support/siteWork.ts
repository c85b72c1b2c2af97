import type { Locator } from "@playwright/test";

import type { Phone } from "./phone";
import type { ApiUser } from "../../dev/seed/apiUser";

/** Drags through `points`, which are fractions of the target's width and height. */
export async function dragAcross(target: Locator, points: [x: number, y: number][]): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.evaluate((element) => element.getBoundingClientRect().toJSON());
  for (const [index, [x, y]] of points.entries()) {
    await mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 6 });
    if (index === 0) {
      await mouse.down();
    }
  }
  await mouse.up();
}

export function drawSignature(phone: Phone): Promise<void> {
  return dragAcross(phone.getControl("img", phone.t("dailyReports.signature.pad")), [
    [0.15, 0.25],
    [0.22, 0.7],
    [0.3, 0.4],
    [0.36, 0.7],
    [0.45, 0.25],
    [0.5, 0.65],
    [0.85, 0.55],
  ]);
}

/** Has the server reject the offline phone's write, and opens it for correction. */
export async function openRejectedWrite(
  phone: Phone,
  owner: ApiUser,
  projectId: string,
): Promise<void> {
  await owner.patch(`/projects/${projectId}`, { status: "done" });
  await phone.goOnline();
  await phone.tapButton("Review");
  await owner.patch(`/projects/${projectId}`, { status: "active" });
  await phone.tapButton("Correct entry");
}
