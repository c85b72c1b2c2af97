import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { MainTabs } from "./mainTabs";
import { useAppSelector } from "../hooks/useStore";
import { accountRoutes } from "../screens/account/routes";
import { authRoutes } from "../screens/auth/routes";
import { calcdocRoutes } from "../screens/calcdocs/routes";
import { catalogRoutes } from "../screens/catalog/routes";
import { contactRoutes } from "../screens/contacts/routes";
import { dailyReportRoutes } from "../screens/dailyReports/routes";
import { documentRoutes } from "../screens/documents/routes";
import { importRoutes } from "../screens/imports/routes";
import { measurementRoutes } from "../screens/measurements/routes";
import { paymentRoutes } from "../screens/payments/routes";
import { photoRoutes } from "../screens/photos/routes";
import { planningRoutes } from "../screens/planning/routes";
import { projectRoutes } from "../screens/projects/routes";
import { settingsRoutes } from "../screens/settings/routes";
import { sketchRoutes } from "../screens/sketches/routes";
import { stepRoutes } from "../screens/steps/routes";
import { surveyRoutes } from "../screens/survey/routes";
import { FirstSyncScreen } from "../screens/sync/FirstSyncScreen";
import { syncRoutes } from "../screens/sync/routes";
import { taskRoutes } from "../screens/tasks/routes";
import { teamRoutes } from "../screens/team/routes";
import { timeRoutes } from "../screens/time/routes";
import { timeEvaluationRoutes } from "../screens/timeEvaluation/routes";
import { usageRoutes } from "../screens/usages/routes";
import { selectIsCompanyLoaded } from "../store/selectors/sessionSelectors";

function useIsSignedOut(): boolean {
  return useAppSelector((state) => state.session.account === null);
}

function useIsAwaitingFirstSync(): boolean {
  return useAppSelector((state) => state.session.account !== null && !selectIsCompanyLoaded(state));
}

function useIsCompanyLoaded(): boolean {
  return useAppSelector(selectIsCompanyLoaded);
}

export const RootStack = createNativeStackNavigator({
  // iOS 26 goes back on a swipe anywhere, which would take over swiping tasks, photos and pages.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: authRoutes },
    AwaitingFirstSync: { if: useIsAwaitingFirstSync, screens: { FirstSync: FirstSyncScreen } },
    SignedIn: {
      if: useIsCompanyLoaded,
      screens: {
        Main: MainTabs,
        ...accountRoutes,
        ...calcdocRoutes,
        ...catalogRoutes,
        ...contactRoutes,
        ...dailyReportRoutes,
        ...documentRoutes,
        ...importRoutes,
        ...measurementRoutes,
        ...paymentRoutes,
        ...photoRoutes,
        ...planningRoutes,
        ...projectRoutes,
        ...settingsRoutes,
        ...sketchRoutes,
        ...stepRoutes,
        ...surveyRoutes,
        ...syncRoutes,
        ...taskRoutes,
        ...teamRoutes,
        ...timeRoutes,
        ...timeEvaluationRoutes,
        ...usageRoutes,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this types `useNavigation`
  interface RootNavigator extends RootStackType {}
}
