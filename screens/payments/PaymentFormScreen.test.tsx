import { screen } from "@testing-library/react-native";

import { PaymentFormScreen } from "./PaymentFormScreen";
import {
  buildIssuedInvoice,
  buildPayment,
  buildReplica,
  PROJECT,
} from "../../test/billingFactories";
import { fillFields, listQueuedRequests, pressButton } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";

const invoice = buildIssuedInvoice();
const payment = buildPayment(invoice, "19.00");

function renderForm(params) {
  return renderScreen(PaymentFormScreen, {
    params: { projectId: PROJECT.id, ...params },
    records: buildReplica({ calcdocs: [invoice], payments: [payment] }),
  });
}

async function saveAmount(text) {
  await fillFields({ Amount: text });
  await pressButton("Save");
}

it("proposes the open amount", async () => {
  await renderForm({ calcDocId: invoice.id });

  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("100.00");
});

it("refuses more than the open amount", async () => {
  await renderForm({ calcDocId: invoice.id });

  await saveAmount("100,01");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "This is more than the open amount of €100.00.",
  );
});

it("lets an edited payment cover the whole invoice", async () => {
  const phone = await renderForm({ recordId: payment.id });

  await saveAmount("119");

  expect(listQueuedRequests(phone)[0].body).toEqual({ amount: "119.00" });
});
