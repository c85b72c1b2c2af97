export const today = {
  checkEntry: "Check",
  chooseSite: "Where are you working?",
  hours: "Hours",
  switchTimer: "Switch the timer to",
  unconfirmedEntry: "Your timer of {{date}} ran for more than 14 hours.",
  empty: {
    title: "No current site",
    officeMessage: "Create a project to record time, photos and material from here.",
    workerMessage: "Once the office adds you to a project, you can start your timer here.",
  },
};
