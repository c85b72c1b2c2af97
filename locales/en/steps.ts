export const steps = {
  plan: "Step plan",
  step: "Step",
  count_one: "{{count}} step",
  count_other: "{{count}} steps",
  next: "Next:",
  stoppedAt: "Stopped at:",
  allDone: "All steps done",
  doneOn: "Done {{date}}",
  add: "Add step",
  addFromTemplate: "Add from a template",
  edit: "Edit step",
  delete: "Delete step",
  deleted: "Step deleted",
  empty: {
    title: "No steps yet",
    message: "A step plan shows everyone what is done and what comes next.",
  },
  templates: {
    title: "Step templates",
    template: "Step template",
    explanation:
      "A new project starts with the steps of its trades. Existing projects keep their own.",
    emptyMessage: "Add the steps with which a new project of this trade starts.",
    save: "Save template",
    deletion: {
      title: "Delete template?",
      message: "New projects will get no steps for “{{trade}}”. Existing projects keep theirs.",
    },
  },
};
