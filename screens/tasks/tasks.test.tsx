import { screen } from "@testing-library/react-native";

import { MyTasksScreen } from "./MyTasksScreen";
import { TaskFormScreen } from "./TaskFormScreen";
import { TasksTab } from "./TasksTab";
import { buildMember, buildProject } from "../../test/factories";
import { listQueuedRequests, pressButton, pressControl } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";
import { buildTask, SITE } from "../../test/siteWorkFactories";

const params = { projectId: SITE.id };

it("marks an overdue task", async () => {
  const tasks = [buildTask({ due: "2020-01-01" })];

  await renderScreen(TasksTab, { params, records: { projects: [SITE], tasks } });

  expect(screen.getByRole("button", { name: /Seal shower/ })).toHaveTextContent(/Overdue/);
});

it("completes a task with its checkbox", async () => {
  const records = { projects: [SITE], tasks: [buildTask()] };
  const phone = await renderScreen(TasksTab, { params, records });

  await pressControl("checkbox", "Seal shower corners");

  expect(listQueuedRequests(phone)).toMatchObject([{ method: "PATCH", body: { status: "done" } }]);
});

it("offers no action in a closed project", async () => {
  const records = { projects: [{ ...SITE, status: "done" }], tasks: [buildTask()] };

  await renderScreen(TasksTab, { params, records });

  expect(screen.getByRole("checkbox")).toBeDisabled();
  expect(screen.queryByRole("button")).toBeNull();
});

it("lists only the member's unfinished tasks in open projects", async () => {
  const closedProject = buildProject({ status: "done" });
  const tasks = [
    buildTask({ title: "Mine" }),
    buildTask({ assigneeId: null }),
    buildTask({ status: "done" }),
    buildTask({ projectId: closedProject.id }),
  ];

  await renderScreen(MyTasksScreen, { records: { projects: [SITE, closedProject], tasks } });

  expect(screen.getByRole("checkbox")).toHaveAccessibleName("Mine");
});

it("offers no worker outside the project as assignee", async () => {
  const members = [buildMember({ name: "Jonas Keller", role: "worker" })];
  await renderScreen(TaskFormScreen, { params, records: { projects: [SITE], members } });

  await pressButton("Assignee: Not assigned");

  expect(screen.getByRole("radio", { name: /Becker|Keller/ })).toHaveTextContent(/Anna Becker/);
});
