import { screen } from "@testing-library/react-native";

import { CostCard } from "./CostCard";
import { buildCompany, buildRecord } from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";
import { buildShift, SITE } from "../../test/siteWorkFactories";

const QUOTE = { kind: "quote", status: "final", quoteDecision: "accepted", net: "400.00" };

function renderCard(hourlyRate) {
  return renderScreen(CostCard, {
    params: { projectId: SITE.id },
    records: {
      companies: [buildCompany({ hourlyRate })],
      projects: [SITE],
      timeEntries: [buildShift()],
      calcdocs: [buildRecord({ projectId: SITE.id, ...QUOTE })],
    },
  });
}

it("warns when the costs exceed the quote", async () => {
  await renderCard("58.00");

  expect(screen.getByText("€64.00 over the quote.")).toBeVisible();
});

it("explains that hours need an hourly rate", async () => {
  await renderCard(null);

  expect(screen.getByText(/hourly rate in Settings/)).toBeVisible();
});
