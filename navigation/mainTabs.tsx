import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { TabBar } from "./TabBar";
import { ContactListScreen } from "../screens/contacts/ContactListScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { PlanningScreen } from "../screens/planning/PlanningScreen";
import { ProjectListScreen } from "../screens/projects/ProjectListScreen";
import { TodayScreen } from "../screens/today/TodayScreen";

export const MainTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Projects: ProjectListScreen,
    Today: TodayScreen,
    Planning: PlanningScreen,
    Contacts: ContactListScreen,
    More: MoreScreen,
  },
});
