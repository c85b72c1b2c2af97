import { AccessibilityInfo } from "react-native";

import type { Accessibility } from "../../types/device";

export const accessibility: Accessibility = {
  checkScreenReader: () => AccessibilityInfo.isScreenReaderEnabled(),
  getRecommendedTimeout: (defaultMs) => AccessibilityInfo.getRecommendedTimeoutMillis(defaultMs),
};
