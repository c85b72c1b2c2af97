import { CalcDocDetailsFormScreen } from "./CalcDocDetailsFormScreen";
import { CalcDocRecoveryScreen } from "./CalcDocRecoveryScreen";
import { CalcDocScreen } from "./CalcDocScreen";
import { CalcLineFormScreen } from "./CalcLineFormScreen";
import { CompanyCalcDocsScreen } from "./CompanyCalcDocsScreen";
import { ProjectCalcDocsScreen } from "./ProjectCalcDocsScreen";

export const calcdocRoutes = {
  CalcDoc: CalcDocScreen,
  CalcDocDetailsForm: CalcDocDetailsFormScreen,
  CalcDocRecovery: CalcDocRecoveryScreen,
  CalcLineForm: CalcLineFormScreen,
  CompanyCalcDocs: CompanyCalcDocsScreen,
  ProjectCalcDocs: ProjectCalcDocsScreen,
};
