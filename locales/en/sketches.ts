export const sketches = {};
