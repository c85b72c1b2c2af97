import { MyTasksScreen } from "./MyTasksScreen";
import { TaskFormScreen } from "./TaskFormScreen";

export const taskRoutes = { MyTasks: MyTasksScreen, TaskForm: TaskFormScreen };
