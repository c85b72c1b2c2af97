import { createProject } from "../support/factories";
import { captureLinks } from "../support/links";
import { test } from "../support/screenshotFixtures";

test("unknown address and exact position", async ({ phone, owner, t, captureScreen }) => {
  const project = await createProject(owner, { address: "Baufeld 7", city: "Nirgendwo" });
  await captureLinks(phone);
  await phone.openAs(owner);
  await phone.openProject(project.name);
  await phone.tapButton(t("projects.navigate"));
  await phone.getText(t("errors.codes.address_not_found")).waitFor();
  await captureScreen("maps-address-not-found");
  await phone.tapButton(t("common.cancel"));
  await phone.chooseMenuAction(t("maps.coordinates.title"));
  await phone.fillFields({ [t("maps.coordinates.label")]: `50°06'39.2"N 8°40'55.6"E` });
  await captureScreen("maps-coordinates");
});
