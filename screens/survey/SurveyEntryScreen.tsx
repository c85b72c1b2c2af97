import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConditionChip } from "./ConditionChip";
import { SurveyEntryForm, type SurveyEntryParams } from "./SurveyEntryForm";
import { ListRow, Notice, RowGroup, ScreenLayout, ScrollBody, TopBar } from "../../components";
import { getNodePath } from "../../domain/structure";
import { listEntryPhotos } from "../../domain/survey";
import { useFormatter } from "../../hooks/useFormatter";
import { useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
import type { SurveyEntry } from "../../types/records";
import { PhotoStrip } from "../photos/PhotoStrip";

function ReadOnlyEntry({ entry }: { entry: SurveyEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const nodes = useProjectRecords("structureNodes", entry.projectId);
  const photos = useProjectRecords("photos", entry.projectId);
  return (
    <ScreenLayout
      topBar={<TopBar title={getNodePath(nodes, entry.nodeId)} subtitle={t("survey.title")} />}
    >
      <Notice isStrip icon="lock-outline" message={t("projects.readOnly")} />
      <ScrollBody>
        <RowGroup>
          <ListRow
            title={t("survey.condition")}
            aside={<ConditionChip condition={entry.condition} />}
          />
          <ListRow title={t("common.notes")} subtitle={entry.notes || t("survey.noNotes")} />
          {entry.estimate !== null && (
            <ListRow title={t("survey.estimate")} value={formatMoney(entry.estimate)} />
          )}
        </RowGroup>
        <PhotoStrip photos={listEntryPhotos(photos, entry)} size={104} />
      </ScrollBody>
    </ScreenLayout>
  );
}

export function SurveyEntryScreen({ route }: StaticScreenProps<SurveyEntryParams>): ReactElement {
  const { params } = route;
  const entries = useProjectRecords("surveyEntries", params.projectId);
  const entry = entries.find(({ nodeId }) => nodeId === params.nodeId);
  // Read once, so that typed notes do not disappear when the office closes the project.
  const [isWritable] = useState(useIsProjectWritable(params.projectId));
  return entry && !isWritable ? (
    <ReadOnlyEntry entry={entry} />
  ) : (
    <SurveyEntryForm recordId={entry?.id} {...params} />
  );
}
