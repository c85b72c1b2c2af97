import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "./ChipGroup";
import type { DraftProps, MeasurementInput } from "./measurementForm";
import { Chip, PickerField, SectionHeader } from "../../components";
import { buildTree } from "../../domain/structure";
import { useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";
import { toggleItem } from "../../utils/collections";
import { useNodePicker } from "../structure/useNodePicker";

export function RoomsSection({ projectId, draft }: ProjectProps & DraftProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<MeasurementInput, "nodeIds">({ name: "nodeIds" });
  const tree = buildTree(useProjectRecords("structureNodes", projectId));
  const rooms = tree.filter(({ id }) => field.value.includes(id));
  const hasUniqueLabels = new Set(rooms.map((room) => room.label)).size === rooms.length;
  const isGroup = draft.mode === "group";
  const title = t(isGroup ? "measurements.rooms" : "measurements.room");
  const selectRoom = (nodeId: string): void =>
    field.onChange(isGroup ? toggleItem(field.value, nodeId) : [nodeId]);
  const { openPicker, pickerSheet } = useNodePicker({
    projectId,
    title,
    selectedValues: field.value,
    isMultiple: isGroup,
    onSelect: selectRoom,
  });

  return (
    <>
      {isGroup && rooms.length > 0 && !fieldState.error ? (
        <>
          <SectionHeader
            title={title}
            action={{ label: t("common.change"), onPress: openPicker }}
          />
          <ChipGroup>
            {rooms.map(({ id, label, path }) => (
              <Chip
                key={id}
                role="checkbox"
                icon="check"
                isSelected
                label={hasUniqueLabels ? label : path}
                onPress={() => selectRoom(id)}
              />
            ))}
          </ChipGroup>
        </>
      ) : (
        <PickerField
          label={title}
          text={rooms.map(({ path }) => path).join(", ")}
          error={fieldState.error?.message}
          onPress={openPicker}
        />
      )}
      {pickerSheet}
    </>
  );
}
