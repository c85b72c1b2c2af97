import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { showToast } from "../components/feedback/toast";

/** Returns a function that hands a URL to the phone, mail or maps app. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => {
    Linking.openURL(url).catch(() => showToast(t("errors.noAppForLink"), { isError: true }));
  };
}
