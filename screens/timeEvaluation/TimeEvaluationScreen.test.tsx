import { fireEventAsync, screen } from "@testing-library/react-native";

import { TimeEvaluationScreen } from "./TimeEvaluationScreen";
import { buildProject, MEMBER_ID } from "../../test/factories";
import { pressControl } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";
import { installFakeClock, TEST_DATE } from "../../test/timeFactories";

installFakeClock("18:00");

const project = buildProject({ name: "Bathroom" });
const SECONDS = 7.5 * 3600;
const RESPONSE_BODIES = {
  "/time-evaluation/totals": {
    totalSeconds: SECONDS,
    secondsByMemberId: { [MEMBER_ID]: SECONDS },
    secondsByProjectId: { [project.id]: SECONDS },
  },
  "/time-evaluation/chart": {
    projectIds: [project.id],
    days: [{ date: TEST_DATE, seconds: [SECONDS, 0] }],
  },
  "/time-evaluation/workdays": {
    items: [
      { memberId: MEMBER_ID, dayCount: 1, hints: [{ date: TEST_DATE, kind: "break_too_short" }] },
    ],
  },
};

async function renderLoadedEvaluation() {
  const phone = await renderScreen(TimeEvaluationScreen, { records: { projects: [project] } });
  phone.handleRequest.mockImplementation(
    ({ path }) => RESPONSE_BODIES[path] && { status: 200, body: RESPONSE_BODIES[path] },
  );
  await fireEventAsync.press(await screen.findByRole("button", { name: "Retry" }));
  await screen.findByText("Total");
}

it("says that it needs a connection", async () => {
  await renderScreen(TimeEvaluationScreen);

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

it("shows a working-time hint beside the person's hours", async () => {
  await renderLoadedEvaluation();

  expect(screen.getByRole("button", { name: /Anna Becker/ })).toHaveTextContent(
    /Break too short on Tue7:30 h/,
  );
});

it.each([
  ["Project", /Bathroom/],
  ["Week", /Week 2/],
])("sums the hours by %s", async (grouping, rowName) => {
  await renderLoadedEvaluation();

  await pressControl("radio", grouping);

  expect(screen.getByRole("button", { name: rowName })).toHaveTextContent(/7:30 h/);
});
