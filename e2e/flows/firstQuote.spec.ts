import { finaliseOpenDraft, openCalcDocs, YEAR } from "../support/billing";
import { generateEmail, PASSWORD } from "../support/factories";
import { getRenderedPages } from "../support/files";
import { expect, test } from "../support/fixtures";
import { chooseItem } from "../support/measuring";

const PROJECT_NAME = "Bathroom renovation";

test("a new company gets from sign-up through an offline measurement to a quote's PDF", async ({
  phone,
}) => {
  await test.step("sign up", async () => {
    await phone.page.goto("/");
    await phone.tapButton("Create a company");
    await phone.fillFields({ "Company name": "Becker Ausbau", "Your name": "Anna Becker" });
    await phone.fillFields({ "E-mail": generateEmail(), Password: PASSWORD });
    await phone.tapButton("Create company");
  });

  await test.step("add a contact", async () => {
    await phone.openTab("Contacts");
    await phone.tapButton(phone.t("contacts.add"));
    await phone.fillFields({ Name: "Weber family", "Street and number": "Lindenstraße 14" });
    await phone.tapButton("Save");
  });

  await test.step("add a project with a room", async () => {
    await phone.openTab("Projects");
    await phone.tapButton("Create project");
    await phone.fillFields({ "Project name": PROJECT_NAME });
    await phone.selectOption("Customer", "Weber family");
    await phone.tapButton("Save");
    await phone.openTab("Structure");
    await phone.tapButton("Add room");
    await phone.fillFields({ Name: "Bathroom" });
    await phone.tapButton("Add");
    await phone.goBack();
  });

  await test.step("add a catalogue item", async () => {
    await phone.openTab("More");
    await phone.tapRow("Catalogue");
    await phone.tapButton("Add item");
    await phone.fillFields({ Name: "Lay floor tiles", "Unit price, net": "32.50", Formula: "l*w" });
    await phone.tapButton("Save");
    await expect(phone.getRow("Lay floor tiles")).toBeVisible();
    await phone.goBack();
  });

  await test.step("measure offline and restart", async () => {
    await phone.goOffline();
    await phone.openTab("Projects");
    await phone.openProject(PROJECT_NAME);
    await phone.tapButton("Measure");
    await phone.selectOption("Room", "Bathroom");
    await phone.openPicker("Item");
    await chooseItem(phone, "Lay floor tiles");
    await phone.fillFields({ "Length (l)": "4.2", "Width (w)": "3.5" });
    await phone.tapButton("Save measurement");
    await expect(phone.getControl("tab", "Overview")).toBeVisible();
    await phone.restartApp();
    await expect(phone.getText(/^Offline · .* saved on this phone$/)).toBeVisible();
  });

  await test.step("build and finalise the quote online", async () => {
    await phone.goOnline();
    await openCalcDocs(phone, PROJECT_NAME);
    await phone.tapButton("New quote");
    await phone.tapRow("Not in this quote yet");
    await phone.tapButton("Add 1 line");
    await expect(phone.getText("Bathroom · 4.2 × 3.5")).toBeVisible();
    await finaliseOpenDraft(phone);
    await expect(phone.getControl("heading", `AN-${YEAR}-0001`)).toBeVisible();
  });

  await test.step("open the PDF from Documents", async () => {
    await phone.goBack();
    await phone.goBack();
    await phone.openTab("Documents");
    await phone.tapRow(`Quote AN-${YEAR}-0001.pdf`);
    await expect(getRenderedPages(phone).first()).toContainText(
      /Lay floor tiles\s+14.700\s+m²\s+€32.50\s+€477.75/,
    );
  });
});
