import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ASSIGNMENT_ICONS } from "./icons";
import { useAssignmentName } from "./useAssignmentName";
import {
  AppText,
  AvatarStack,
  Card,
  IconTile,
  Notice,
  StatusChip,
  Touchable,
} from "../../components";
import { layout } from "../../constants/styles";
import { TOUCH_TARGET_SIZE } from "../../constants/theme";
import { formatShortAddress } from "../../domain/address";
import {
  getReservationName,
  getResourceKey,
  getResourceKind,
} from "../../domain/planning/assignments";
import { useCompanyRecord, useCompanyTable } from "../../hooks/useRecords";
import type { Assignment } from "../../types/records";
import { sortBy } from "../../utils/collections";
import { useNavigateToAddress } from "../maps/useNavigateToAddress";

interface PlannedSiteCardProps {
  /** The signed-in member's own. */
  assignment: Assignment;
  /** Everything that is planned on the same project and day. */
  siteAssignments: readonly Assignment[];
}

/** Where a member works on a day, with whom, and what to bring. */
export function PlannedSiteCard({
  assignment,
  siteAssignments,
}: PlannedSiteCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getAssignmentName = useAssignmentName();
  const [navigateToAddress, isLocating] = useNavigateToAddress();
  const project = useCompanyRecord("projects", assignment.projectId);
  const membersById = useCompanyTable("members");

  if (!project) {
    return null;
  }
  const address = formatShortAddress(project);
  const sortedAssignments = sortBy(siteAssignments, getResourceKey);
  const reservations = sortedAssignments.filter(({ memberId }) => memberId === null);
  const crewIds = [...new Set(sortedAssignments.flatMap(({ memberId }) => memberId ?? []))];
  const colleagueNames = crewIds
    .filter((id) => id !== assignment.memberId)
    .map((id) => membersById[id]?.name)
    .join(", ");
  const annotated = [assignment, ...reservations].filter(({ note }) => note !== "");
  return (
    <Card>
      <View style={layout.row}>
        <Touchable
          onPress={() => navigation.navigate("ProjectDetail", { projectId: project.id })}
          style={[layout.fill, styles.target]}
        >
          <AppText variant="heading" numberOfLines={3}>
            {project.name}
          </AppText>
          {address !== "" && (
            <AppText variant="small" color="textSecondary">
              {address}
            </AppText>
          )}
        </Touchable>
        {address !== "" && (
          <Touchable
            aria-label={t("planning.navigateTo", { address })}
            disabled={isLocating}
            onPress={() => navigateToAddress(project)}
            style={[styles.target, styles.navigate]}
          >
            <IconTile icon="navigation-variant-outline" />
          </Touchable>
        )}
      </View>
      {(reservations.length > 0 || crewIds.length > 1) && (
        <View style={layout.row}>
          <View style={styles.chips}>
            {reservations.length === 0 && (
              <AppText variant="small" color="textSecondary">
                {t("planning.withColleagues", { names: colleagueNames })}
              </AppText>
            )}
            {reservations.map((item) => (
              <StatusChip
                key={item.id}
                icon={ASSIGNMENT_ICONS[getResourceKind(item)]}
                label={getAssignmentName(item)}
              />
            ))}
          </View>
          <AvatarStack memberIds={crewIds} />
        </View>
      )}
      {annotated.map((item) => (
        <Notice
          key={item.id}
          icon="note-text-outline"
          message={[getReservationName(item), item.note].filter(Boolean).join(": ")}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
  navigate: { width: TOUCH_TARGET_SIZE, alignItems: "flex-end" },
  chips: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
