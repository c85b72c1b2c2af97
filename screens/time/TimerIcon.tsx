import type { ReactElement } from "react";

import { Icon } from "../../components";
import type { TimeEntry } from "../../types/records";

const RUNNING_ICONS = { work: "record-circle", travel: "truck-outline" } as const;

export function TimerIcon({ timer }: { timer: TimeEntry | undefined }): ReactElement {
  if (!timer) {
    return <Icon name="map-marker-outline" size={18} color="onBrandSecondary" />;
  }
  const name = timer.breakStartedAt ? "pause-circle" : RUNNING_ICONS[timer.kind];
  return <Icon name={name} size={18} color="accent" />;
}
