import { declareScreen } from "../placeholder";

export const calcdocRoutes = {
  CompanyCalcDocs: declareScreen<undefined>(),
};
