import { weakMapMemoize } from "@reduxjs/toolkit";
import { useTranslation } from "react-i18next";

import { toLanguage } from "../locales";
import { useAppSelector } from "./useStore";
import { selectCompany } from "../store/selectors/sessionSelectors";
import { createFormatter, type Formatter } from "../utils/formatter";

// Intl formats are expensive to construct, so all components share one formatter.
const getFormatter = weakMapMemoize(createFormatter);

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  const timeZone = useAppSelector((state) => selectCompany(state).timeZone);
  return getFormatter(toLanguage(i18n.language), timeZone);
}
