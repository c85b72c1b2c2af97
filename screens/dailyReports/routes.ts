import { DailyReportDetailScreen } from "./DailyReportDetailScreen";
import { DailyReportFormScreen } from "./DailyReportFormScreen";
import { DailyReportListScreen } from "./DailyReportListScreen";
import { SignatureScreen } from "./SignatureScreen";

export const dailyReportRoutes = {
  DailyReportList: DailyReportListScreen,
  DailyReportForm: DailyReportFormScreen,
  DailyReportDetail: DailyReportDetailScreen,
  // On iOS, a stroke to the right would otherwise start the swipe that goes back.
  Signature: { screen: SignatureScreen, options: { gestureEnabled: false } },
};
