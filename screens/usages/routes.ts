import { UsageFormScreen } from "./UsageFormScreen";

export const usageRoutes = { UsageForm: UsageFormScreen };
