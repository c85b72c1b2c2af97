import type { ReactElement } from "react";

import type { ProjectProps } from "../../types/navigation";

export function MeasurementsTab(_props: ProjectProps): ReactElement | null {
  return null;
}
