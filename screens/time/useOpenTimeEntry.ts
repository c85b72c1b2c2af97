import { useNavigation } from "@react-navigation/native";

import type { TimeEntry } from "../../types/records";

export function useOpenTimeEntry(): (entry: TimeEntry) => void {
  const navigation = useNavigation();
  return ({ id, projectId }) => navigation.navigate("TimeEntryForm", { projectId, recordId: id });
}
