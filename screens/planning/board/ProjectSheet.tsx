import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, ListRow, RowGroup, SheetBody } from "../../../components";
import { getLegalName } from "../../../domain/contacts";
import { useCompanyRecord } from "../../../hooks/useRecords";
import type { ProjectProps } from "../../../types/navigation";

interface ProjectSheetProps extends ProjectProps {
  onClose(): void;
}

/** Shows the name and the customer that a row's header shortens, and leads to the project. */
export function ProjectSheet({ projectId, onClose }: ProjectSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useCompanyRecord("projects", projectId);
  const contact = useCompanyRecord("contacts", project?.contactId);

  function openProject(): void {
    onClose();
    navigation.navigate("ProjectDetail", { projectId });
  }

  if (!project) {
    return null;
  }
  return (
    <BottomSheet title={t("common.project")} onClose={onClose}>
      <SheetBody>
        <RowGroup>
          <ListRow
            title={project.name}
            subtitle={contact && getLegalName(contact)}
            onPress={openProject}
          />
        </RowGroup>
      </SheetBody>
    </BottomSheet>
  );
}
