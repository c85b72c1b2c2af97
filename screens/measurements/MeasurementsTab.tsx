import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ExportSheetButton } from "./ExportSheetButton";
import { MeasurementMenu } from "./MeasurementMenu";
import { MeasurementRow } from "./MeasurementRow";
import {
  EmptyState,
  FloatingButton,
  type ListSection,
  RecordList,
  SegmentedControl,
} from "../../components";
import { layout } from "../../constants/styles";
import {
  buildItemSections,
  buildRoomSections,
  type NamedMeasurement,
} from "../../domain/measurementSections";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyTable, useIsProjectWritable, useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";

const GROUPINGS = ["room", "item"] as const;

export function MeasurementsTab({ projectId }: ProjectProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useFormatter();
  const isWritable = useIsProjectWritable(projectId);
  const measurements = useProjectRecords("measurements", projectId);
  const nodes = useProjectRecords("structureNodes", projectId);
  const catalogItems = useCompanyTable("catalogItems");
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>("room");
  const [menuMeasurement, setMenuMeasurement] = useState<NamedMeasurement | null>(null);

  const itemSections = useMemo(
    () => buildItemSections(measurements, nodes, catalogItems),
    [measurements, nodes, catalogItems],
  );
  const listSections = useMemo((): ListSection<NamedMeasurement>[] => {
    if (grouping === "room") {
      return buildRoomSections(itemSections, nodes).map(({ key, title, measurements: items }) => ({
        key,
        header: { title },
        items,
      }));
    }
    return itemSections.map(({ key, title, totalQuantity, unit, measurements: items }) => ({
      key,
      header: { title, value: formatQuantity(totalQuantity, unit) },
      items,
    }));
  }, [grouping, itemSections, nodes, formatQuantity]);

  const openEditor = (recordId?: string): void =>
    navigation.navigate("MeasurementEditor", { projectId, recordId });

  if (itemSections.length === 0) {
    return (
      <EmptyState
        illustration="ruler-square"
        title={t("measurements.empty.title")}
        message={t("measurements.empty.message")}
        action={isWritable && { label: t("measurements.new"), icon: "plus", onPress: openEditor }}
      />
    );
  }

  const header = (
    <View style={layout.row}>
      <View style={layout.fill}>
        <SegmentedControl
          label={t("measurements.grouping")}
          options={GROUPINGS.map((value) => ({
            value,
            label: t(`measurements.groupings.${value}`),
          }))}
          value={grouping}
          onChange={setGrouping}
        />
      </View>
      <ExportSheetButton projectId={projectId} sections={itemSections} />
    </View>
  );
  return (
    <>
      <RecordList
        header={header}
        sections={listSections}
        renderItem={(measurement) => (
          <MeasurementRow
            title={grouping === "room" ? measurement.itemName : measurement.nodePath}
            measurement={measurement}
            isWritable={isWritable}
            onEdit={() => openEditor(measurement.id)}
            onOpenMenu={() => setMenuMeasurement(measurement)}
          />
        )}
      />
      {isWritable && <FloatingButton label={t("measurements.new")} onPress={openEditor} />}
      {menuMeasurement && (
        <MeasurementMenu
          measurement={menuMeasurement}
          onEdit={() => openEditor(menuMeasurement.id)}
          onClose={() => setMenuMeasurement(null)}
        />
      )}
    </>
  );
}
