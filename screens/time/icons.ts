export const TIME_KIND_ICONS = { work: "timer-outline", travel: "truck-outline" } as const;
