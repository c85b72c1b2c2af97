import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

import type { AppSwitcher } from "../../types/device";

export const appSwitcher: AppSwitcher = {
  async setThumbnailHidden(isHidden) {
    // iOS reports the inactive state before it takes its thumbnail, so the lock's overlay is in it.
    if (Platform.OS === "android") {
      await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    }
  },
};
