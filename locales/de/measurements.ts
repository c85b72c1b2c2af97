export const measurements = {};
