import { ProjectDetailScreen } from "./ProjectDetailScreen";
import { ProjectFormScreen } from "./ProjectFormScreen";

export const projectRoutes = { ProjectDetail: ProjectDetailScreen, ProjectForm: ProjectFormScreen };
