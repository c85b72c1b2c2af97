import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProtocolButton } from "./ProtocolButton";
import { SurveyItemRow } from "./SurveyItemRow";
import { SurveySummaryCard } from "./SurveySummaryCard";
import { useSurveyItems } from "./useSurveyItems";
import {
  BottomBar,
  Button,
  EmptyState,
  IconButton,
  type ListSection,
  MissingRecordScreen,
  Notice,
  ProjectRecordsGate,
  RecordList,
  ScreenLayout,
  TopBar,
} from "../../components";
import { layout } from "../../constants/styles";
import { getNodePath } from "../../domain/structure";
import { findNextItem, summarizeSurvey, type SurveyItem } from "../../domain/survey";
import { useCompanyRecord, useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";
import type { StructureNode } from "../../types/records";
import { groupBy } from "../../utils/collections";
import { useNodePicker } from "../structure/useNodePicker";

function groupByParent(
  items: readonly SurveyItem[],
  nodes: readonly StructureNode[],
): ListSection<SurveyItem>[] {
  return [...groupBy(items, (item) => item.parentId)].map(([parentId, sectionItems]) => ({
    key: parentId ?? "root",
    header: parentId ? { title: getNodePath(nodes, parentId) } : undefined,
    items: sectionItems,
  }));
}

interface SurveyListProps extends ProjectProps {
  items: readonly SurveyItem[];
  onOpenNode(nodeId: string): void;
}

function SurveyList({ projectId, items, onOpenNode }: SurveyListProps): ReactElement {
  const { t } = useTranslation();
  const isWritable = useIsProjectWritable(projectId);
  const nodes = useProjectRecords("structureNodes", projectId);
  const sections = useMemo(() => groupByParent(items, nodes), [items, nodes]);
  const summary = summarizeSurvey(items);
  const hasEntries = summary.assessedCount > 0;
  const nextItem = isWritable ? findNextItem(items) : undefined;
  return (
    <>
      <RecordList
        sections={sections}
        header={<SurveySummaryCard projectId={projectId} summary={summary} />}
        renderItem={(item) => (
          <SurveyItemRow
            item={item}
            onPress={isWritable || item.entry ? (): void => onOpenNode(item.id) : undefined}
          />
        )}
      />
      {(hasEntries || nextItem) && (
        <BottomBar>
          <View style={layout.wrappingRow}>
            {hasEntries && (
              <ProtocolButton projectId={projectId} items={items} isPrimary={!nextItem} />
            )}
            {nextItem && (
              <Button
                label={t(hasEntries ? "survey.nextRoom" : "survey.start")}
                onPress={() => onOpenNode(nextItem.id)}
                style={layout.grow}
              />
            )}
          </View>
        </BottomBar>
      )}
    </>
  );
}

export function SurveyScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useCompanyRecord("projects", projectId);
  const isWritable = useIsProjectWritable(projectId);
  const items = useSurveyItems(projectId);
  const openNode = (nodeId: string): void =>
    navigation.navigate("SurveyEntryForm", { projectId, nodeId });
  const { openPicker, pickerSheet } = useNodePicker({
    projectId,
    title: t("survey.assessOther"),
    selectedValues: [],
    onSelect: openNode,
  });

  if (!project) {
    return <MissingRecordScreen title={t("survey.title")} />;
  }
  const actions = isWritable && items.length > 0 && (
    <IconButton icon="plus" label={t("survey.assessOther")} onPress={openPicker} />
  );
  return (
    <ScreenLayout
      topBar={<TopBar title={t("survey.title")} subtitle={project.name} actions={actions} />}
    >
      {!isWritable && <Notice isStrip icon="lock-outline" message={t("projects.readOnly")} />}
      <ProjectRecordsGate projectId={projectId}>
        {items.length === 0 ? (
          <EmptyState
            illustration="home-search-outline"
            title={t("survey.empty.title")}
            message={t("survey.empty.message")}
            action={
              isWritable && { label: t("structure.add.room"), icon: "plus", onPress: openPicker }
            }
          />
        ) : (
          <SurveyList projectId={projectId} items={items} onOpenNode={openNode} />
        )}
      </ProjectRecordsGate>
      {pickerSheet}
    </ScreenLayout>
  );
}
