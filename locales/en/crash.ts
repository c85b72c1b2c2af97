export const crash = {
  title: "Something went wrong",
  message: "Lotwerk could not show this screen. Everything that you have saved is safe.",
  restart: "Back to the start",
  reports: "Crash reports",
  reportsHint: "Without names or content",
};
