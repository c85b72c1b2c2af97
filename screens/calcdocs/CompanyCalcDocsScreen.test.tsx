import { fireEventAsync, screen } from "@testing-library/react-native";

import { CompanyCalcDocsScreen } from "./CompanyCalcDocsScreen";
import { buildIssuedInvoice, buildPayment, buildReplica } from "../../test/billingFactories";
import { renderScreen } from "../../test/renderScreen";

const overdueInvoice = buildIssuedInvoice({ number: "RE-2020-0001", dueDate: "2020-01-15" });
const openInvoice = buildIssuedInvoice({ number: "RE-2027-0002", dueDate: "2099-01-15" });
const records = buildReplica({
  calcdocs: [overdueInvoice, openInvoice],
  payments: [buildPayment(overdueInvoice, "19.00")],
});

it("sums the open amounts without a connection", async () => {
  await renderScreen(CompanyCalcDocsScreen, { records });

  expect(screen.getByText("€219.00")).toBeOnTheScreen();
});

it("filters by state", async () => {
  await renderScreen(CompanyCalcDocsScreen, { records });

  await fireEventAsync.press(screen.getByRole("radio", { name: "Overdue 1" }));

  expect(screen.getByText(/^RE-/)).toHaveTextContent("RE-2020-0001");
});
