import { StackActions, useNavigation } from "@react-navigation/native";

import { selectDraftContext } from "./billingSelectors";
import {
  buildDraft,
  type DraftContext,
  findEquivalentEmptyDraft,
} from "../../domain/billing/drafts";
import { buildLinesFromSources } from "../../domain/billing/lines";
import type { SourceKind } from "../../domain/billing/sources";
import { useAction } from "../../hooks/useAction";
import { useAppStore } from "../../hooks/useStore";
import { createRecord } from "../../store/thunks/writeThunks";
import type { CalcDoc } from "../../types/records";

export type DraftFactory = (context: DraftContext) => CalcDoc;

/** Pushes a new screen, so that Back returns to a document that links to another. */
export function useOpenCalcDoc(): (calcDoc: Pick<CalcDoc, "id" | "projectId">) => void {
  const navigation = useNavigation();
  return ({ id, projectId }) =>
    navigation.dispatch(StackActions.push("CalcDoc", { projectId, recordId: id }));
}

/** Returns a function that saves a new draft and opens it. */
export function useStartDraft(projectId: string): (createDraft: DraftFactory) => void {
  const store = useAppStore();
  const navigation = useNavigation();
  const openCalcDoc = useOpenCalcDoc();
  const [startDraft] = useAction(async (createDraft: DraftFactory) => {
    const context = selectDraftContext(store.getState(), projectId);
    // A second tap can arrive while the first draft's screen slides in.
    if (context && navigation.isFocused()) {
      const draft = createDraft({ ...context, now: new Date().toISOString() });
      const emptyDraft = findEquivalentEmptyDraft(draft, context.calcDocs);
      if (!emptyDraft) {
        await store.dispatch(createRecord("calcdocs", draft));
      }
      openCalcDoc(emptyDraft ?? draft);
    }
  });
  return startDraft;
}

/** Returns a function that starts a quote with lines for all sources of the given kinds. */
export function useStartQuote(projectId: string): (sourceKinds?: readonly SourceKind[]) => void {
  const startDraft = useStartDraft(projectId);
  return (sourceKinds = []) =>
    startDraft((context) => {
      const sources = [...context.sources.values()].filter(({ kind }) =>
        sourceKinds.includes(kind),
      );
      return buildDraft("quote", context, { lines: buildLinesFromSources(sources) });
    });
}
