export const survey = {
  conditions: { good: "Gut", worn: "Abgenutzt", damaged: "Beschädigt" },
};
