import type { RootState } from "../../store/types";

export function selectUnbilledCount(_state: RootState, _projectId: string): number {
  return 0;
}
