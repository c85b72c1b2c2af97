export const timeEvaluation = {
  title: "Time evaluation",
  absenceDayCount_one: "1 day absent",
  absenceDayCount_other: "{{count}} days absent",
  dayCount_one: "1 day",
  dayCount_other: "{{count}} days",
  groupBy: "Show hours by",
  groupings: { entries: "Entries", person: "Person", project: "Project", week: "Week" },
  hintCount: "{{hintCount}} working-time hints",
  hintOnDate: "{{hint}} on {{date}}",
  otherProjects: "Other projects",
  truncated: "Older entries are not listed. The CSV export contains all of them.",
  empty: {
    title: "No hours in this period",
    message: "Hours count here as soon as their timer has stopped.",
  },
  period: {
    choose: "Choose period",
    current: { week: "This week", month: "This month", year: "This year" },
    previous: { week: "Last week", month: "Last month", year: "Last year" },
    from: "From",
    to: "To",
    apply: "Show hours",
  },
  export: {
    title: "Export CSV",
    offline: "Export needs a connection",
    entries: {
      label: "All entries",
      description: "One row for each entry, with times, break and note",
      fileName: "Time-entries",
    },
    sums: {
      label: "Sums",
      description: "Hours by week, person and project",
      fileName: "Time-sums",
    },
  },
};
