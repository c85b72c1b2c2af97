import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "./useStore";
import { useTheme } from "./useTheme";
import { lightTheme, type Tint } from "../constants/theme";
import { isProjectClosed } from "../domain/projects";
import { assignTintIndexes, getPreferredTintIndex } from "../domain/tints";
import { selectCompanyRecords } from "../store/selectors/recordSelectors";
import type { RootState } from "../store/types";
import { sortBy } from "../utils/collections";

const TINT_COUNT = lightTheme.tints.length;

const selectTintIndexes = createSelector(
  [
    (state: RootState) => selectCompanyRecords(state, "members"),
    (state: RootState) => selectCompanyRecords(state, "projects"),
  ],
  (members, projects) => {
    const memberIds = members.filter((member) => member.active).map(({ id }) => id);
    const projectIds = sortBy(projects, (project) => Date.parse(project.createdAt))
      .filter((project) => !isProjectClosed(project))
      .map(({ id }) => id);
    return {
      ...assignTintIndexes(memberIds.sort(), TINT_COUNT),
      ...assignTintIndexes(projectIds, TINT_COUNT),
    };
  },
);

/** Returns a function that gives active members, and open projects, tints that tell them apart. */
export function useTints(): (id: string) => Tint {
  const { tints } = useTheme();
  const indexesById = useAppSelector(selectTintIndexes, shallowEqual);
  return (id) => tints[indexesById[id] ?? getPreferredTintIndex(id, TINT_COUNT)] ?? tints[0];
}
