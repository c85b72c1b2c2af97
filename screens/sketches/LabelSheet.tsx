import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { Drawing } from "./useDrawing";
import { FormSegmentedControl, FormSheet, FormTextField } from "../../components";
import { getLatestLengthUnit } from "../../domain/sketch/shapes";
import { type DimensionShape, LENGTH_UNITS, type TextShape } from "../../domain/sketch/vector";
import { useFormatter } from "../../hooks/useFormatter";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { optionalQuantity, requiredText, requireNumber } from "../../utils/validators";

const lengthSchema = z.object({
  value: requireNumber(optionalQuantity),
  unit: z.enum(LENGTH_UNITS),
});
const textSchema = z.object({ text: requiredText });

function LengthSheet({
  drawing,
  shape,
}: {
  drawing: Drawing;
  shape: DimensionShape;
}): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const form = useValidatedForm(lengthSchema, {
    value: formatInput(shape.length?.value),
    unit: shape.length?.unit ?? getLatestLengthUnit(drawing.vector.shapes),
  });
  return (
    <FormSheet
      form={form}
      title={t("sketches.lengthTitle")}
      submitLabel={t("common.done")}
      onSubmit={(length) => drawing.commitShape({ ...shape, length })}
      onClose={() => drawing.editLabel(undefined)}
    >
      <FormTextField
        control={form.control}
        name="value"
        label={t("sketches.length")}
        kind="decimal"
        autoFocus
      />
      <FormSegmentedControl
        control={form.control}
        name="unit"
        label={t("common.unit")}
        options={LENGTH_UNITS.map((unit) => ({ value: unit, label: unit }))}
      />
    </FormSheet>
  );
}

function TextSheet({ drawing, shape }: { drawing: Drawing; shape: TextShape }): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(textSchema, { text: shape.text });
  return (
    <FormSheet
      form={form}
      title={t("sketches.textTitle")}
      submitLabel={t("common.done")}
      onSubmit={({ text }) => drawing.commitShape({ ...shape, text })}
      onClose={() => drawing.editLabel(undefined)}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t("sketches.tools.text")}
        autoFocus
      />
    </FormSheet>
  );
}

/** Asks for the length or the text of the shape that is being labelled, if there is one. */
export function LabelSheet({ drawing }: { drawing: Drawing }): ReactElement | null {
  const shape = drawing.labeledShape;
  if (!shape) {
    return null;
  }
  return shape.type === "dimension" ? (
    <LengthSheet drawing={drawing} shape={shape} />
  ) : (
    <TextSheet drawing={drawing} shape={shape} />
  );
}
