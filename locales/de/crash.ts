export const crash = {};
