import { createProject } from "../support/factories";
import { expect, test } from "../support/fixtures";
import { captureLinks } from "../support/links";

test("Navigate hands the address and its postcode's position to maps", async ({ phone, owner }) => {
  const address = { address: "Zeil 1", postalCode: "60313", city: "Frankfurt" };
  const project = await createProject(owner, address);
  const urls = await captureLinks(phone);
  await phone.openAs(owner);
  await phone.openProject(project.name);

  await phone.tapButton("Navigate");

  await expect
    .poll(() => urls)
    .toEqual([expect.stringMatching(/\?q=Zeil%201%2C%2060313%20Frankfurt&sll=50\.1\d+,8\.6\d+$/)]);
});
