import { useMemo } from "react";

import type { SheetOption } from "../../components";
import { formatShortAddress } from "../../domain/address";
import { listSiteOptions } from "../../domain/time/currentSite";
import { useCompanyRecords } from "../../hooks/useRecords";
import { useCurrentMember } from "../../hooks/useSession";
import type { Project } from "../../types/records";

/** Returns the projects on which time can be recorded. */
export function useSiteOptions(): Project[] {
  const projects = useCompanyRecords("projects");
  const memberId = useCurrentMember().id;
  return useMemo(() => listSiteOptions(projects, memberId), [projects, memberId]);
}

export function toSheetOption(project: Project): SheetOption {
  return { value: project.id, label: project.name, description: formatShortAddress(project) };
}
