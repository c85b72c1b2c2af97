import { SyncScreen } from "./SyncScreen";

export const syncRoutes = { Sync: SyncScreen };
