import { fireEventAsync, screen } from "@testing-library/react-native";

import { CalcDocDetailsFormScreen } from "./CalcDocDetailsFormScreen";
import { CalcLineFormScreen } from "./CalcLineFormScreen";
import { buildDraftOf, buildReplica, PROJECT } from "../../test/billingFactories";
import { fillFields, listQueuedRequests, pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";

const draft = buildDraftOf("invoice");

function renderForm(Screen) {
  return renderScreen(Screen, {
    params: { projectId: PROJECT.id, recordId: draft.id, lineId: draft.lines[0].id },
    records: buildReplica({ calcdocs: [draft] }),
  });
}

async function saveField(label, text) {
  await fillFields({ [label]: text });
  await pressButton("Save");
}

function getSentBody(phone) {
  return listQueuedRequests(phone)[0].body;
}

describe("the line form", () => {
  it("reads a price with a decimal comma", async () => {
    const phone = await renderForm(CalcLineFormScreen);

    await saveField("Net unit price", "1.234,56");

    expect(getSentBody(phone).lines).toMatchObject([{ unitPrice: "1234.56", total: "1234.56" }]);
  });

  it("negates the price of a deducted line", async () => {
    const phone = await renderForm(CalcLineFormScreen);

    await fireEventAsync.press(screen.getByText("Deduct this line"));
    await saveField("Quantity", "2");

    expect(getSentBody(phone).lines).toMatchObject([{ total: "-200.00" }]);
  });

  it.each([
    ["0", "This must be greater than 0."],
    ["999999999", "The total would be too large."],
  ])("refuses the quantity %s", async (quantity, message) => {
    await renderForm(CalcLineFormScreen);

    await saveField("Quantity", quantity);

    expect(screen.getByRole("alert")).toHaveTextContent(message);
  });
});

describe("the details form", () => {
  it("sends the changed field with the version that it is based on", async () => {
    const phone = await renderForm(CalcDocDetailsFormScreen);

    await saveField("Discount", "2,5");

    expect(getSentBody(phone)).toEqual({
      discountPct: "2.50",
      expectedVersionId: draft.versionId,
      versionId: expect.any(String),
    });
  });

  it("refuses a discount above 100 percent", async () => {
    await renderForm(CalcDocDetailsFormScreen);

    await saveField("Discount", "101");

    expect(screen.getByRole("alert")).toHaveTextContent("This can be at most 100.");
  });
});
