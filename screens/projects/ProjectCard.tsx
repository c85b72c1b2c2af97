import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProjectStatusChip } from "./ProjectStatusChip";
import {
  AppText,
  AvatarStack,
  Card,
  Icon,
  ProgressTrack,
  useIsNarrowLayout,
} from "../../components";
import { layout } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { formatShortAddress } from "../../domain/address";
import { getLegalName } from "../../domain/contacts";
import { useCompanyRecord, useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";
import type { Project } from "../../types/records";
import { UnreadBadge } from "../chat/UnreadBadge";

function StepProgress({ projectId }: ProjectProps): ReactElement | null {
  const { t } = useTranslation();
  const steps = useProjectRecords("steps", projectId);
  if (steps.length === 0) {
    return null;
  }
  const doneCount = steps.filter((step) => step.done).length;
  const label = t("projects.stepProgress", { doneCount, count: steps.length });
  return (
    <View style={[layout.fill, layout.row]}>
      <View aria-hidden style={layout.fill}>
        <ProgressTrack label={label} value={doneCount} total={steps.length} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export const ProjectCard = memo(function ProjectCard({ project }: { project: Project }) {
  const navigation = useNavigation();
  const contact = useCompanyRecord("contacts", project.contactId);
  const address = formatShortAddress(project);
  const isNarrow = useIsNarrowLayout();
  const badges = (
    <>
      <UnreadBadge projectId={project.id} />
      <ProjectStatusChip status={project.status} />
    </>
  );

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate("ProjectDetail", { projectId: project.id })}
    >
      <View style={layout.fieldRow}>
        <AppText variant="heading" numberOfLines={2} style={layout.fill}>
          {project.name}
        </AppText>
        {!isNarrow && badges}
      </View>
      <View style={[layout.row, isNarrow && styles.badgeRow]}>
        <AppText variant="small" numberOfLines={1} style={layout.fill}>
          {contact && getLegalName(contact)}
        </AppText>
        {isNarrow && badges}
      </View>
      {address !== "" && (
        <View style={styles.address}>
          <Icon name="map-marker-outline" size={16} />
          <AppText variant="small" color="textSecondary" numberOfLines={1} style={layout.fill}>
            {address}
          </AppText>
        </View>
      )}
      <View style={[layout.row, styles.footer]}>
        <StepProgress projectId={project.id} />
        <AvatarStack memberIds={project.memberIds} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: spacing.md },
  badgeRow: { marginVertical: 2 },
  address: { flexDirection: "row", alignItems: "center", gap: 2 },
  footer: { justifyContent: "flex-end", marginTop: 6 },
});
