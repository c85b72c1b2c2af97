export const timeEvaluation = {};
