import { applyPlanEdit } from "./planningThunks";
import { MAX_LIST_LENGTH } from "../../constants/limits";
import { buildProject } from "../../test/factories";
import { buildAssignment, MONDAY, TUESDAY } from "../../test/planningFactories";
import { startTestPhone } from "../../test/testPhone";
import { selectCompanyTable, selectProjectRecords } from "../selectors/recordSelectors";

const project = buildProject({ id: "bath", memberIds: ["jonas"] });
const saved = buildAssignment({ memberId: "jonas" });
const moveEdit = { removed: [saved], added: [{ ...saved, date: TUESDAY }] };
const newMemberEdit = { removed: [], added: [buildAssignment({ memberId: "lena" })] };

let phone;

beforeEach(async () => {
  phone = await startTestPhone({ records: { projects: [project], assignments: [saved] } });
});

const listRequests = () => phone.state.writeQueue.writes.map(({ request }) => request);
const listTeamIds = () => selectCompanyTable(phone.state, "projects")[project.id].memberIds;

it("sends only the changed field of a moved assignment", async () => {
  await phone.store.dispatch(applyPlanEdit(moveEdit));

  expect(listRequests()).toEqual([
    { method: "PATCH", path: `/assignments/${saved.id}`, body: { date: TUESDAY } },
  ]);
});

it("shows a planned member on the project's team before the server confirms it", async () => {
  await phone.store.dispatch(applyPlanEdit(newMemberEdit));

  expect(listTeamIds()).toEqual(["jonas", "lena"]);
});

it("takes a member off the team again when planning them is undone", async () => {
  const undoEdit = await phone.store.dispatch(applyPlanEdit(newMemberEdit));

  await undoEdit();

  expect(listTeamIds()).toEqual(["jonas"]);
});

it.each([
  ["a move", moveEdit],
  ["an addition", newMemberEdit],
  ["a removal", { removed: [saved], added: [] }],
])("restores the plan when %s is undone", async (_name, edit) => {
  const undoEdit = await phone.store.dispatch(applyPlanEdit(edit));

  await undoEdit();

  expect(selectProjectRecords(phone.state, "assignments", project.id)).toMatchObject([
    { memberId: "jonas", date: MONDAY },
  ]);
});

it("splits an edit that exceeds the server's list limit", async () => {
  const added = Array.from({ length: MAX_LIST_LENGTH + 1 }, () =>
    buildAssignment({ machineName: "Lift" }),
  );

  await phone.store.dispatch(applyPlanEdit({ removed: [], added }));

  expect(listRequests().map(({ body }) => body.created.length)).toEqual([MAX_LIST_LENGTH, 1]);
});
