import { ImportScreen } from "./ImportScreen";
import { SupplierArticlesScreen } from "./SupplierArticlesScreen";

export const importRoutes = { Import: ImportScreen, SupplierArticles: SupplierArticlesScreen };
