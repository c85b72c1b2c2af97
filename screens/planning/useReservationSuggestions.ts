import { useMemo } from "react";

import {
  getReservationName,
  getResourceKind,
  type ResourceKind,
} from "../../domain/planning/assignments";
import { useCompanyRecords } from "../../hooks/useRecords";
import { useSearch } from "../../hooks/useSearch";
import { useAppSelector } from "../../hooks/useStore";
import { createCrossProjectSelector } from "../../store/selectors/recordSelectors";
import type { Unit } from "../../types/records";
import { sortBy } from "../../utils/collections";

const MAX_SUGGESTION_COUNT = 8;

interface Suggestion {
  name: string;
  unit: Unit | null;
}

const selectAssignmentsOfKind = createCrossProjectSelector(
  "assignments",
  (assignment, kind: ResourceKind) => getResourceKind(assignment) === kind,
);

function getSearchTexts({ name }: Suggestion): string[] {
  return [name];
}

/**
 * Suggests the latest reserved names, then the catalogue's. Conflicts are found by name, so a
 * machine should always get the same one.
 */
export function useReservationSuggestions(kind: ResourceKind, query: string): Suggestion[] {
  const catalogItems = useCompanyRecords("catalogItems");
  const assignments = useAppSelector((state) => selectAssignmentsOfKind(state, kind));
  const suggestions = useMemo(() => {
    const reserved = sortBy(assignments, ({ date }) => date)
      .reverse()
      .map((assignment) => ({ name: getReservationName(assignment), unit: assignment.unit }));
    const listed = catalogItems.filter((item) => item.active && item.kind === kind);
    const suggestionsByName = new Map([...reserved, ...listed].map((item) => [item.name, item]));
    return [...suggestionsByName.values()];
  }, [assignments, catalogItems, kind]);
  return useSearch(suggestions, query, getSearchTexts).slice(0, MAX_SUGGESTION_COUNT);
}
