import type { Locator } from "@playwright/test";

import type { Phone } from "./phone";
import type { Point } from "../../domain/sketch/geometry";
import type { ToolName } from "../../domain/sketch/tools";

/** Fractions of the drawing area's width and height. */
type Position = [x: number, y: number];

export function getCanvas(phone: Phone, shapeCount: number): Locator {
  return phone.getControl("img", phone.t("sketches.canvas", { count: shapeCount }));
}

export async function toPagePoint(phone: Phone, [x, y]: Position): Promise<Point> {
  const box = await phone.page.getByTestId("sketch-frame").getByRole("img").first().boundingBox();
  if (!box) {
    throw new Error("the drawing area is not visible");
  }
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

export async function selectTool(phone: Phone, tool: ToolName): Promise<void> {
  await phone.getControl("radio", phone.t(`sketches.tools.${tool}`)).click();
}

export async function tapCanvas(phone: Phone, position: Position): Promise<void> {
  const { x, y } = await toPagePoint(phone, position);
  await phone.page.mouse.click(x, y);
}

export async function dragOnCanvas(phone: Phone, start: Position, end: Position): Promise<void> {
  const { mouse } = phone.page;
  const [startPoint, endPoint] = [await toPagePoint(phone, start), await toPagePoint(phone, end)];
  await mouse.move(startPoint.x, startPoint.y);
  await mouse.down();
  await mouse.move(endPoint.x, endPoint.y, { steps: 8 });
  await mouse.up();
}
