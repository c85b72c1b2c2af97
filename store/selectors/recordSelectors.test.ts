import { createCrossProjectSelector } from "./recordSelectors";
import { buildProject, buildRecord } from "../../test/factories";
import { startTestPhone } from "../../test/testPhone";
import { createRecord, deleteRecord, updateRecord } from "../thunks/writeThunks";

const selectTasks = createCrossProjectSelector("tasks", () => true);
const project = buildProject();
const task = buildRecord({ projectId: project.id });

let phone;

beforeEach(async () => {
  phone = await startTestPhone({ records: { projects: [project], tasks: [task] } });
});

it("includes the records of a project whose creation is queued", async () => {
  const newProject = buildProject();
  const newTask = buildRecord({ projectId: newProject.id });

  await phone.store.dispatch(createRecord("projects", newProject));
  await phone.store.dispatch(createRecord("tasks", newTask));

  expect(selectTasks(phone.state).map(({ id }) => id)).toEqual([task.id, newTask.id]);
});

it("omits the records of a project whose deletion is queued", async () => {
  await phone.store.dispatch(deleteRecord("projects", project));

  expect(selectTasks(phone.state)).toEqual([]);
});

it("returns the same array after a project is edited", async () => {
  const previousTasks = selectTasks(phone.state);

  await phone.store.dispatch(updateRecord("projects", project, { name: "Kitchen" }));

  expect(selectTasks(phone.state)).toBe(previousTasks);
});
