import { buildTaskUpdate, getDueState, sortByDueDate } from "./tasks";
import { buildTask } from "../test/siteWorkFactories";

const CONTEXT = { memberId: "member", now: "2027-01-12T10:00:00Z" };

it.each([
  ["2027-01-11", "overdue"],
  ["2027-01-12", "today"],
  ["2027-01-13", "upcoming"],
  [null, "undated"],
])("classifies the due date %s as %s", (due, expectedState) => {
  expect(getDueState({ due }, "2027-01-12")).toBe(expectedState);
});

it("sorts by due date, with undated tasks last", () => {
  const tasks = [null, "2027-02-01", "2027-01-04"].map((due) => buildTask({ due }));

  expect(sortByDueDate(tasks).map((task) => task.due)).toEqual(["2027-01-04", "2027-02-01", null]);
});

it("shows who completed a task before the server confirms it", () => {
  const { changes } = buildTaskUpdate(buildTask(), { status: "done" }, CONTEXT);

  expect(changes[0].fields).toEqual({ status: "done", doneAt: CONTEXT.now, doneById: "member" });
});

it("keeps the completion time when a done task is renamed", () => {
  const task = buildTask({ status: "done", doneAt: "2027-01-04T10:00:00Z" });

  const { request } = buildTaskUpdate(task, { title: "Grout", status: "done" }, CONTEXT);

  expect(request.body).toEqual({ title: "Grout" });
});
