import { screen } from "@testing-library/react-native";

import { StepsTab } from "./StepsTab";
import { StepTemplateFormScreen } from "./StepTemplateFormScreen";
import { buildRecord } from "../../test/factories";
import { fillFields, listQueuedRequests, pressButton, pressControl } from "../../test/interactions";
import { renderScreen } from "../../test/renderScreen";
import { buildStep, SITE } from "../../test/siteWorkFactories";

const params = { projectId: SITE.id };

it("names the following step as next after a tick", async () => {
  const steps = [buildStep(), buildStep({ title: "Paint", order: 1 })];
  await renderScreen(StepsTab, { params, records: { projects: [SITE], steps } });

  await pressControl("checkbox", "Prime");

  expect(screen.getByText("Next: Paint")).toBeOnTheScreen();
});

it("names the step at which a closed project stopped", async () => {
  const projects = [{ ...SITE, status: "done" as const }];

  await renderScreen(StepsTab, { params, records: { projects, steps: [buildStep()] } });

  expect(screen.getByText("Stopped at: Prime")).toBeOnTheScreen();
});

it("fills an empty plan from a template", async () => {
  const stepTemplates = [buildRecord({ trade: "painting", titles: ["Prime", "Paint"] })];
  const records = { projects: [SITE], stepTemplates };
  const phone = await renderScreen(StepsTab, { params, records });

  await pressButton("Add from a template");
  await pressControl("radio", /Painting/);

  expect(listQueuedRequests(phone)).toMatchObject([
    { body: { title: "Prime", order: 0 } },
    { body: { title: "Paint", order: 1 } },
  ]);
});

it("creates the template of a trade that has none", async () => {
  const phone = await renderScreen(StepTemplateFormScreen, { params: { trade: "Scaffolding" } });

  await pressButton("Add step");
  await fillFields({ Step: "Erect" });
  await pressButton("Save");
  await pressButton("Save template");

  expect(listQueuedRequests(phone)).toMatchObject([
    { method: "POST", body: { trade: "Scaffolding", titles: ["Erect"] } },
  ]);
});
