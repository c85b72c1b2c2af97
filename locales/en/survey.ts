export const survey = {
  conditions: { good: "Good", worn: "Worn", damaged: "Damaged" },
};
