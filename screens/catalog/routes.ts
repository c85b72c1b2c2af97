import { CatalogItemFormScreen } from "./CatalogItemFormScreen";
import { CatalogScreen } from "./CatalogScreen";

export const catalogRoutes = { Catalog: CatalogScreen, CatalogItemForm: CatalogItemFormScreen };
