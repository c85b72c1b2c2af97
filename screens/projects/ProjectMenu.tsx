import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteProject } from "./useDeleteProject";
import { useProjectStatusActions } from "./useProjectStatusActions";
import { ActionMenu } from "../../components";
import { isProjectClosed } from "../../domain/projects";
import { usePermissions } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { selectIsProjectLoaded } from "../../store/selectors/recordSelectors";
import type { Project } from "../../types/records";
import { SiteCoordinatesSheet } from "../maps/SiteCoordinatesSheet";

export function ProjectMenu({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage } = usePermissions();
  // The delete dialog counts the project's records, so they must be on the phone.
  const isLoaded = useAppSelector((state) => selectIsProjectLoaded(state, project.id));
  const statusActions = useProjectStatusActions(project);
  const deleteProject = useDeleteProject(project);
  const [isCoordinatesSheetOpen, setIsCoordinatesSheetOpen] = useState(false);
  const canEdit = canManage && !isProjectClosed(project);

  return (
    <>
      <ActionMenu
        title={project.name}
        actions={[
          canEdit && {
            label: t("projects.edit"),
            icon: "pencil-outline",
            onPress: () => navigation.navigate("ProjectForm", { recordId: project.id }),
          },
          canEdit && {
            label: t("maps.coordinates.title"),
            icon: "crosshairs-gps",
            onPress: () => setIsCoordinatesSheetOpen(true),
          },
          {
            label: t("projects.showCustomer"),
            icon: "account-outline",
            onPress: () => navigation.navigate("ContactDetail", { contactId: project.contactId }),
          },
          ...(canManage ? statusActions : []),
          canManage &&
            isLoaded && {
              label: t("projects.delete"),
              icon: "trash-can-outline",
              isDestructive: true,
              onPress: deleteProject,
            },
        ]}
      />
      {isCoordinatesSheetOpen && (
        <SiteCoordinatesSheet project={project} onClose={() => setIsCoordinatesSheetOpen(false)} />
      )}
    </>
  );
}
