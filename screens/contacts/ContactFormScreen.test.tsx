import { screen } from "@testing-library/react-native";

import { ContactFormScreen } from "./ContactFormScreen";
import { buildContact } from "../../test/factories";
import { fillFields, listQueuedRequests, pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";

function renderContactForm(contact) {
  return renderScreen(ContactFormScreen, {
    params: { recordId: contact.id },
    records: { contacts: [contact] },
  });
}

it("requires a name", async () => {
  await renderScreen(ContactFormScreen);

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Please fill this in.");
});

it("sends only the fields that changed", async () => {
  const contact = buildContact();
  const phone = await renderContactForm(contact);

  await fillFields({ Town: "Offenbach" });
  await pressButton("Save");

  expect(listQueuedRequests(phone)).toEqual([
    { method: "PATCH", path: `/contacts/${contact.id}`, body: { city: "Offenbach" } },
  ]);
});

it("marks a contact as a business when a company is entered", async () => {
  const phone = await renderContactForm(buildContact({ company: "", isBusiness: false }));

  await fillFields({ Company: "Mainblick GmbH" });
  await pressButton("Save");

  expect(listQueuedRequests(phone)[0].body).toEqual({
    company: "Mainblick GmbH",
    isBusiness: true,
  });
});

it("keeps a private customer private when the company is renamed", async () => {
  const phone = await renderContactForm(buildContact({ company: "WEG Ufer", isBusiness: false }));

  await fillFields({ Company: "WEG Ufer 12" });
  await pressButton("Save");

  expect(listQueuedRequests(phone)[0].body).toEqual({ company: "WEG Ufer 12" });
});

it("names a contact after its company if no name is entered", async () => {
  const phone = await renderScreen(ContactFormScreen);

  await fillFields({ Company: "Mainblick GmbH" });
  await pressButton("Save");

  expect(listQueuedRequests(phone)[0].body.name).toBe("Mainblick GmbH");
});
