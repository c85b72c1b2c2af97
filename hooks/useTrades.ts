import { createSelector } from "@reduxjs/toolkit";

import { useAppSelector } from "./useStore";
import { TRADE_KEYS } from "../constants/trades";
import { selectCompanyRecords } from "../store/selectors/recordSelectors";
import type { RootState } from "../store/types";

const selectTrades = createSelector(
  [
    (state: RootState) => selectCompanyRecords(state, "projects"),
    (state: RootState) => selectCompanyRecords(state, "catalogItems"),
    (state: RootState) => selectCompanyRecords(state, "stepTemplates"),
  ],
  (projects, catalogItems, stepTemplates) => {
    const trades = new Set([
      ...projects.flatMap((project) => project.trades),
      ...catalogItems.map((item) => item.trade),
      ...TRADE_KEYS,
      ...stepTemplates.map((template) => template.trade),
    ]);
    return [...trades].filter(Boolean);
  },
);

/** Returns the built-in trades and the company's own, those in use first. */
export function useTrades(): string[] {
  return useAppSelector(selectTrades);
}
