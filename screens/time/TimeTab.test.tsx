import { screen } from "@testing-library/react-native";

import { TimeTab } from "./TimeTab";
import { buildProject } from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";
import { buildTimeEntry, installFakeClock } from "../../test/timeFactories";

installFakeClock("18:00");

function renderTab(project, role = "owner") {
  const entry = buildTimeEntry("07:32", "16:17", { projectId: project.id, breakMin: 45 });
  return renderScreen(TimeTab, {
    role,
    params: { projectId: project.id },
    records: { projects: [project], timeEntries: [entry] },
  });
}

it("lists an entry with its person, times, break and hours", async () => {
  await renderTab(buildProject());

  expect(screen.getByRole("button", { name: /Anna Becker/ })).toHaveTextContent(
    /07:32–16:17 · 45\smin\sbreak8:00 h/,
  );
});

it("names the kind of time for a worker, who sees only their own entries", async () => {
  await renderTab(buildProject(), "worker");

  expect(screen.getByRole("button", { name: /07:32/ })).toHaveTextContent(/Work07:32/);
});

it("offers no control in a closed project", async () => {
  await renderTab(buildProject({ status: "done" }));

  expect(screen.getByText("Anna Becker")).toBeOnTheScreen();
  expect(screen.queryAllByRole("button")).toEqual([]);
});
