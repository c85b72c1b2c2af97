import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AddLineControls } from "./AddLineControls";
import { selectSources } from "./billingSelectors";
import { CustomerRow } from "./CustomerRow";
import { DraftActions } from "./DraftActions";
import { DraftWarnings } from "./DraftWarnings";
import { LineRow } from "./LineRow";
import { ProjectClosedNotice } from "./ProjectClosedNotice";
import { Totals, TotalsBreakdown, TotalsResult } from "./Totals";
import {
  AppText,
  BottomBar,
  Card,
  ListRow,
  Notice,
  ReorderableList,
  RowGroup,
  SectionHeader,
  useIsShortLayout,
} from "../../components";
import { layout } from "../../constants/styles";
import { hasChangedSource, mergeLines, refreshLines } from "../../domain/billing/lines";
import type { CalcLine } from "../../domain/billing/sources";
import { isUnpriced } from "../../domain/billing/warnings";
import { useAction } from "../../hooks/useAction";
import { useIsProjectWritable } from "../../hooks/useRecords";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { updateDraft } from "../../store/thunks/calcDocThunks";
import type { CalcDoc } from "../../types/records";

/** The calculation: a draft's lines, the ways to add more, and its totals. */
export function DraftBody({ draft }: { draft: CalcDoc }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { projectId, id: recordId, lines } = draft;
  const isWritable = useIsProjectWritable(projectId);
  // The whole breakdown in the bottom bar would leave no height for the lines.
  const isShort = useIsShortLayout();
  const [isReordering, setIsReordering] = useState(false);
  const sources = useAppSelector((state) => selectSources(state, projectId));
  const outdatedLines = useMemo(
    () => new Set(lines.filter((line) => hasChangedSource(line, sources))),
    [lines, sources],
  );
  const [saveLines] = useAction((nextLines: CalcLine[]) =>
    dispatch(updateDraft(draft, { lines: nextLines })),
  );
  const openDetails = (): void =>
    navigation.navigate("CalcDocDetailsForm", { projectId, recordId });

  function getWarning(line: CalcLine): string | undefined {
    if (outdatedLines.has(line)) {
      return t("calcdocs.line.outdated");
    }
    return isUnpriced(line) ? t("calcdocs.line.noPrice") : undefined;
  }

  function renderLine(line: CalcLine): ReactElement {
    const openForm = (): void =>
      navigation.navigate("CalcLineForm", { projectId, recordId, lineId: line.id });
    const onPress = isWritable ? openForm : undefined;
    return <LineRow calcDoc={draft} line={line} warning={getWarning(line)} onPress={onPress} />;
  }

  const reorderAction = {
    label: t(isReordering ? "common.done" : "calcdocs.reorder"),
    onPress: (): void => setIsReordering(!isReordering),
  };
  const header = (
    <View style={layout.stack}>
      {!isWritable && <ProjectClosedNotice projectId={projectId} />}
      <RowGroup>
        <CustomerRow calcDoc={draft} onPress={isWritable ? openDetails : undefined} />
      </RowGroup>
      {isWritable && outdatedLines.size > 0 && (
        <Notice
          tone="warning"
          message={t("calcdocs.outdatedLines", { count: outdatedLines.size })}
          action={{
            label: t("calcdocs.refresh"),
            onPress: () => saveLines(refreshLines(lines, sources)),
          }}
        />
      )}
      <SectionHeader
        title={t("calcdocs.lines")}
        action={isReordering || (isWritable && lines.length > 1) ? reorderAction : undefined}
      />
      {lines.length === 0 && <AppText color="textSecondary">{t("calcdocs.noLines")}</AppText>}
    </View>
  );
  const footer = !isReordering && (
    <View style={layout.stack}>
      {isWritable && (
        <>
          <AddLineControls
            draft={draft}
            sources={sources}
            onAdd={(addedLines) => saveLines(mergeLines(lines, addedLines, sources))}
          />
          <DraftWarnings draft={draft} />
        </>
      )}
      {isShort && lines.length > 0 && (
        <Card>
          <TotalsBreakdown calcDoc={draft} />
        </Card>
      )}
    </View>
  );
  return (
    <>
      <ReorderableList
        items={lines}
        getLabel={(line) => line.name}
        renderItem={(line, handle) =>
          isReordering ? <ListRow title={line.name} accessory={handle} /> : renderLine(line)
        }
        onReorder={isReordering ? saveLines : undefined}
        header={header}
        footer={footer}
      />
      {!isReordering && (
        <BottomBar>
          {isShort ? <TotalsResult calcDoc={draft} /> : <Totals calcDoc={draft} />}
          <DraftActions draft={draft} isWritable={isWritable} />
        </BottomBar>
      )}
    </>
  );
}
