import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QuickActions } from "../../components";
import type { ProjectProps } from "../../types/navigation";

export function SiteActions({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QuickActions
      actions={[
        {
          label: t("projects.quickActions.photo"),
          icon: "camera-outline",
          onPress: () => navigation.navigate("Camera", { projectId }),
        },
        {
          label: t("projects.quickActions.material"),
          icon: "package-variant-closed",
          onPress: () => navigation.navigate("UsageForm", { projectId }),
        },
        {
          label: t("today.hours"),
          icon: "calendar-clock-outline",
          onPress: () => navigation.navigate("MyHours"),
        },
        {
          label: t("common.project"),
          icon: "briefcase-outline",
          onPress: () => navigation.navigate("ProjectDetail", { projectId }),
        },
      ]}
    />
  );
}
