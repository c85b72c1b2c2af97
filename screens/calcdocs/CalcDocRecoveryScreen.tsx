import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { selectDraftContext } from "./billingSelectors";
import { LineRow } from "./LineRow";
import { Totals } from "./Totals";
import {
  BottomBar,
  Button,
  MissingRecordScreen,
  Notice,
  RecordList,
  ScreenLayout,
  TopBar,
} from "../../components";
import { copyToDraft, type DraftContext } from "../../domain/billing/drafts";
import { calculateTotals } from "../../domain/billing/totals";
import { buildCreateWrite } from "../../domain/replication/changes";
import { useAction } from "../../hooks/useAction";
import { useRecordEditor } from "../../hooks/useRecordEditor";
import { useIsProjectWritable } from "../../hooks/useRecords";
import { useAppSelector } from "../../hooks/useStore";
import type { ProjectRecordEditorParams } from "../../types/navigation";
import type { CalcDoc } from "../../types/records";

/** Saves a rejected edit as a draft of its own, so that it overwrites no colleague's version. */
export function CalcDocRecoveryScreen({
  route,
}: StaticScreenProps<ProjectRecordEditorParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projectId } = route.params;
  const { initialRecord, saveWrite } = useRecordEditor("calcdocs", route.params);
  const draftContext = useAppSelector((state) => selectDraftContext(state, projectId));
  const isWritable = useIsProjectWritable(projectId);
  const [saveCopy, isSaving] = useAction(
    async (original: CalcDoc, context: Omit<DraftContext, "now">) => {
      const draft = copyToDraft(original, { ...context, now: new Date().toISOString() });
      const { validUntil, dueDate } = original;
      await saveWrite(buildCreateWrite("calcdocs", { ...draft, validUntil, dueDate }));
      navigation.dispatch(StackActions.replace("CalcDoc", { projectId, recordId: draft.id }));
    },
  );
  const title = t("calcdocs.recovery.title");
  if (!initialRecord || !draftContext) {
    return <MissingRecordScreen title={title} />;
  }

  const calcDoc = { ...initialRecord, ...calculateTotals(initialRecord), amountDue: null };
  return (
    <ScreenLayout topBar={<TopBar title={title} subtitle={draftContext.project.name} />}>
      <RecordList
        items={calcDoc.lines}
        header={
          <Notice
            tone="warning"
            message={t(isWritable ? "calcdocs.recovery.message" : "calcdocs.projectClosed")}
          />
        }
        renderItem={(line) => <LineRow calcDoc={calcDoc} line={line} />}
      />
      <BottomBar>
        <Totals calcDoc={calcDoc} />
        <Button
          label={t("calcdocs.recovery.save")}
          isDisabled={!isWritable}
          isBusy={isSaving}
          onPress={() => saveCopy(calcDoc, draftContext)}
        />
      </BottomBar>
    </ScreenLayout>
  );
}
