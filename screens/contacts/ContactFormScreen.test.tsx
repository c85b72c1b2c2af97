import { fireEventAsync, screen } from "@testing-library/react-native";

import { ContactFormScreen } from "./ContactFormScreen";
import { buildContact } from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";

function pressSave() {
  return fireEventAsync.press(screen.getByRole("button", { name: "Save" }));
}

it("requires a name", async () => {
  await renderScreen(ContactFormScreen);

  await pressSave();

  expect(screen.getByRole("alert")).toHaveTextContent("Please fill this in.");
});

it("sends only the fields that changed", async () => {
  const contact = buildContact();
  const phone = await renderScreen(ContactFormScreen, {
    params: { recordId: contact.id },
    records: { contacts: [contact] },
  });

  await fireEventAsync.changeText(screen.getByLabelText("Town"), "Offenbach");
  await pressSave();

  expect(phone.state.writeQueue.writes.map(({ request }) => request)).toEqual([
    { method: "PATCH", path: `/contacts/${contact.id}`, body: { city: "Offenbach" } },
  ]);
});
