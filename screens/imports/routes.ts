import { declareScreen } from "../placeholder";

export const importRoutes = {
  Import: declareScreen<{ target: "contacts" | "catalogItems" | "supplierArticles" }>(),
};
