import { t } from "i18next";

import { useConfirm } from "../../components";
import {
  buildSubtreeDeleteWrite,
  filterSubtreeRecords,
  type NodeRecords,
} from "../../domain/structureWrites";
import { useAction } from "../../hooks/useAction";
import { useAppStore } from "../../hooks/useStore";
import { selectProjectRecords } from "../../store/selectors/recordSelectors";
import { enqueueWrite } from "../../store/thunks/writeThunks";
import type { RootState } from "../../store/types";
import type { StructureNode } from "../../types/records";

function selectNodeRecords(state: RootState, projectId: string): NodeRecords {
  return {
    structureNodes: selectProjectRecords(state, "structureNodes", projectId),
    measurements: selectProjectRecords(state, "measurements", projectId),
    surveyEntries: selectProjectRecords(state, "surveyEntries", projectId),
    photos: selectProjectRecords(state, "photos", projectId),
    sketches: selectProjectRecords(state, "sketches", projectId),
  };
}

function describeDeletion(subtree: NodeRecords): string {
  const contents = { ...subtree, structureNodes: subtree.structureNodes.slice(1) };
  const formatCounts = (collections: (keyof NodeRecords)[]): string =>
    collections
      .filter((collection) => contents[collection].length > 0)
      .map((collection) =>
        t(`structure.deletion.${collection}`, { count: contents[collection].length }),
      )
      .join(", ");
  const deleted = formatCounts(["structureNodes", "measurements", "surveyEntries"]);
  const untagged = formatCounts(["photos", "sketches"]);
  const sentences = [
    deleted && t("structure.deletion.deleted", { records: deleted }),
    untagged && t("structure.deletion.untagged", { records: untagged }),
    t("structure.deletion.irreversible"),
  ];
  return sentences.filter(Boolean).join("\n\n");
}

/** Returns a function that counts what a node holds, asks, and then deletes it. */
export function useDeleteNode(): (node: StructureNode) => void {
  const store = useAppStore();
  const confirm = useConfirm();
  const [deleteNode] = useAction(async ({ id, projectId, label }: StructureNode) => {
    const records = selectNodeRecords(store.getState(), projectId);
    const isConfirmed = await confirm({
      title: t("structure.deletion.title", { label }),
      message: describeDeletion(filterSubtreeRecords(records, id)),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await store.dispatch(enqueueWrite(buildSubtreeDeleteWrite(records, id)));
    }
  });
  return deleteNode;
}
