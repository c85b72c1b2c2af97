import { CommonActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";

import { getPresenter } from "./recordPresenters";
import type { IconName } from "../../components";
import { COMPANY_SCOPE_ID } from "../../constants/collections";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyRecord, useCompanyTable } from "../../hooks/useRecords";
import { useAppSelector } from "../../hooks/useStore";
import { selectWriteRecord } from "../../store/selectors/queueSelectors";
import type { QueuedWrite } from "../../types/replication";

const MAX_SUMMARY_LENGTH = 120;

interface WriteDescription {
  icon: IconName;
  /** "Measurement · Bathroom renovation". */
  title: string;
  /** "Paint walls, 30.000 m²". */
  summary: string;
  /** Undefined when no form can correct this write. */
  openEditor: (() => void) | undefined;
}

export function useWriteDescription(write: QueuedWrite): WriteDescription {
  const [{ operation, collection, scopeId, recordId }] = write.changes;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = {
    ...useFormatter(),
    catalogItems: useCompanyTable("catalogItems"),
    members: useCompanyTable("members"),
  };
  const project = useCompanyRecord("projects", scopeId);
  const record = useAppSelector((state) => selectWriteRecord(state, write.id), shallowEqual);
  const { icon, describeRecord, editorRoute, canChangeProject } = getPresenter(collection);

  const createdChanges = write.changes.filter(
    (change) => change.collection === collection && change.operation === "create",
  );
  const isInOneProject = createdChanges.every((change) => change.scopeId === scopeId);
  const recordText = [
    record && describeRecord(record, context).slice(0, MAX_SUMMARY_LENGTH),
    createdChanges.length > 1 && t("sync.andMore", { count: createdChanges.length - 1 }),
  ]
    .filter(Boolean)
    .join(" ");
  const hasScope = scopeId === COMPANY_SCOPE_ID || project !== undefined;
  const params = { projectId: project?.id, recordId, rejectedWriteId: write.id };
  return {
    icon,
    title: [t(`sync.collections.${collection}`), isInOneProject && project?.name]
      .filter(Boolean)
      .join(" · "),
    summary: [operation === "delete" && t("sync.deleted"), recordText].filter(Boolean).join(": "),
    openEditor:
      editorRoute && record && (hasScope || canChangeProject) && operation !== "delete"
        ? (): void => navigation.dispatch(CommonActions.navigate(editorRoute, params))
        : undefined,
  };
}
