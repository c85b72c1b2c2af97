import { MemberScreen } from "./MemberScreen";
import { TeamScreen } from "./TeamScreen";

export const teamRoutes = { Team: TeamScreen, Member: MemberScreen };
