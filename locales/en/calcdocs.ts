export const calcdocs = {};
