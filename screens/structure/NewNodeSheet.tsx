import { type ReactElement, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import { z } from "zod";

import { toNodeOption } from "./nodeOptions";
import {
  Button,
  ChipRow,
  FormSelectField,
  FormSheet,
  FormTextField,
  SegmentedControl,
} from "../../components";
import { MAX_STRUCTURE_NODES } from "../../constants/limits";
import {
  buildTree,
  canHaveChildren,
  getNextOrder,
  NODE_KINDS,
  type NodeKind,
  suggestParentId,
  type TreeNode,
} from "../../domain/structure";
import { useAction } from "../../hooks/useAction";
import { useProjectRecords } from "../../hooks/useRecords";
import { useAppDispatch } from "../../hooks/useStore";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { createRecord } from "../../store/thunks/writeThunks";
import type { ProjectProps } from "../../types/navigation";
import { requiredText } from "../../utils/validators";

const nodeSchema = z.object({
  label: requiredText,
  kind: z.enum(NODE_KINDS),
  parentId: z.string().nullable(),
});

interface NewNodeSheetProps extends ProjectProps {
  /** Without it, the sheet suggests a parent for the chosen kind. */
  parent?: TreeNode;
  /** Without it, the sheet also offers to stay open for the next node. */
  onCreated?(nodeId: string): void;
  onClose(): void;
}

export function NewNodeSheet({
  projectId,
  parent,
  onCreated,
  onClose,
}: NewNodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nodes = useProjectRecords("structureNodes", projectId);
  const [addedLabel, setAddedLabel] = useState<string>();
  const form = useValidatedForm(nodeSchema, {
    label: "",
    kind: parent?.kind === "building" ? "floor" : "room",
    parentId: parent?.id ?? suggestParentId(nodes, "room"),
  });
  const { control, setValue } = form;
  const [label, kind] = useWatch({ control, name: ["label", "kind"] });
  const parentOptions = useMemo(
    () =>
      buildTree(nodes)
        .filter((node) => canHaveChildren(node))
        .map(toNodeOption),
    [nodes],
  );

  async function saveNode(fields: z.output<typeof nodeSchema>): Promise<boolean> {
    if (nodes.length >= MAX_STRUCTURE_NODES) {
      form.setError("label", { message: t("structure.nodeLimit", { limit: MAX_STRUCTURE_NODES }) });
      return false;
    }
    const node = {
      ...fields,
      id: createUuid(),
      projectId,
      order: getNextOrder(nodes, fields.parentId),
    };
    await dispatch(createRecord("structureNodes", node));
    onCreated?.(node.id);
    return true;
  }

  const [saveAndContinue] = useAction(() =>
    form.handleSubmit(async (fields) => {
      if (await saveNode(fields)) {
        setAddedLabel(fields.label);
        form.reset({ ...fields, label: "" });
      }
    })(),
  );

  function changeKind(nextKind: NodeKind): void {
    setValue("kind", nextKind);
    setValue("parentId", parent?.id ?? suggestParentId(nodes, nextKind));
  }

  const suggestions = t(`structure.suggestions.${kind}`).split(", ");
  return (
    <FormSheet
      form={form}
      title={t(`structure.add.${kind}`)}
      submitLabel={t("common.add")}
      footer={
        !onCreated && (
          <Button variant="text" label={t("structure.addAndContinue")} onPress={saveAndContinue} />
        )
      }
      onSubmit={saveNode}
      onClose={onClose}
    >
      <SegmentedControl
        label={t("structure.kind")}
        options={NODE_KINDS.map((value) => ({ value, label: t(`structure.kinds.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      <FormTextField
        control={control}
        name="label"
        label={t("common.name")}
        hint={addedLabel && t("structure.added", { label: addedLabel })}
      />
      <ChipRow
        label={t("structure.suggestedNames")}
        options={suggestions.map((value) => ({ value, label: value }))}
        value={label}
        onChange={(suggestion) => setValue("label", suggestion, { shouldValidate: true })}
      />
      {nodes.length > 0 && (
        <FormSelectField
          control={control}
          name="parentId"
          label={t("structure.parent")}
          placeholder={t("structure.topLevel")}
          options={parentOptions}
          isOptional
        />
      )}
    </FormSheet>
  );
}
