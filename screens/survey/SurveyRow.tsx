import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSurveyItems } from "./useSurveyItems";
import { ListRow } from "../../components";
import { summarizeSurvey } from "../../domain/survey";
import { useIsProjectWritable } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";

export function SurveyRow({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assessedCount, itemCount } = summarizeSurvey(useSurveyItems(projectId));
  const isWritable = useIsProjectWritable(projectId);
  return (
    <ListRow
      icon="home-search-outline"
      title={t("survey.title")}
      subtitle={
        assessedCount > 0
          ? t("survey.progress", { assessedCount, itemCount })
          : t(isWritable ? "survey.notStarted" : "survey.notAssessed")
      }
      onPress={() => navigation.navigate("Survey", { projectId })}
    />
  );
}
