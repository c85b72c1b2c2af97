import type { Phone } from "./phone";
import type { ApiUser } from "../../dev/seed/apiUser";
import type { Project, Schemas, StructureNode } from "../../types/records";

export function createNode(
  user: ApiUser,
  project: Project,
  fields: Partial<Schemas["NewNode"]> = {},
): Promise<StructureNode> {
  return user.post("/structure-nodes", {
    projectId: project.id,
    label: "Bathroom",
    kind: "room",
    ...fields,
  });
}

/** Starts in the open sheet of rooms, and closes it. */
export async function toggleRooms(phone: Phone, labels: string[]): Promise<void> {
  for (const name of labels) {
    await phone.page.getByRole("dialog").getByRole("checkbox", { name }).click();
  }
  await phone.tapButton(phone.t("common.done"));
}

/** Starts in the open sheet of catalogue items. */
export async function chooseItem(phone: Phone, name: string): Promise<void> {
  await phone.getControl("searchbox", phone.t("catalog.search")).fill(name);
  await phone.page
    .getByRole("dialog")
    .getByRole("button", { name: new RegExp(`^${name}`) })
    .click();
}

/** Drags a row down by `distance` pixels, and keeps holding it. */
export async function dragRow(phone: Phone, label: string, distance: number): Promise<void> {
  const handle = phone.getControl("button", phone.t("common.reorderItem", { label }));
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 10 });
}
