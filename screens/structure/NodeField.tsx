import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useNodePicker } from "./useNodePicker";
import { type FieldProps, PickerField } from "../../components";
import { getNodePath } from "../../domain/structure";
import { useProjectRecords } from "../../hooks/useRecords";
import type { ProjectProps } from "../../types/navigation";

interface NodeFieldProps extends ProjectProps, Partial<FieldProps> {
  value: string | null;
  isOptional?: boolean;
  onChange(nodeId: string | null): void;
}

/** Chooses one room, or another node of the project's structure. */
export function NodeField({
  projectId,
  value,
  isOptional = false,
  onChange,
  ...fieldProps
}: NodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const nodes = useProjectRecords("structureNodes", projectId);
  const label = fieldProps.label ?? t("structure.kinds.room");
  const { openPicker, pickerSheet } = useNodePicker({
    projectId,
    title: label,
    selectedValues: value ? [value] : [],
    onSelect: onChange,
  });
  return (
    <>
      <PickerField
        {...fieldProps}
        label={label}
        text={getNodePath(nodes, value)}
        placeholder={isOptional ? t("structure.noRoom") : undefined}
        onPress={openPicker}
        onClear={isOptional ? (): void => onChange(null) : undefined}
      />
      {pickerSheet}
    </>
  );
}
