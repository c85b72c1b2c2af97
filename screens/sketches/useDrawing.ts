import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../components";
import { MAX_SKETCH_VECTOR_BYTES } from "../../constants/limits";
import type { Point } from "../../domain/sketch/geometry";
import { createHistory, pushState, redoStep, undoStep } from "../../domain/sketch/history";
import { centerShapeAt, upsertShape } from "../../domain/sketch/shapes";
import type { ToolName } from "../../domain/sketch/tools";
import {
  exceedsSizeLimit,
  type InkName,
  type LabeledShape,
  type Shape,
  type SketchVector,
} from "../../domain/sketch/vector";

export interface Drawing {
  vector: SketchVector;
  tool: ToolName;
  ink: InkName;
  selectedShape: Shape | undefined;
  /** Whether the next tap moves the selected shape. */
  isMovePending: boolean;
  /** The shape whose text or length is being typed. A new one is not yet in `vector`. */
  labeledShape: LabeledShape | undefined;
  canUndo: boolean;
  canRedo: boolean;
  selectTool(tool: ToolName): void;
  /** Also recolours the selected shape. */
  selectInk(ink: InkName): void;
  selectShape(shape: Shape | undefined): void;
  startMove(): void;
  finishMove(center: Point): void;
  editLabel(shape: LabeledShape | undefined): void;
  /** Adds or replaces a shape, as one undo step. */
  commitShape(shape: Shape): void;
  deleteShape(shape: Shape): void;
  undoChange(): void;
  redoChange(): void;
}

/** The editor's state between gestures. */
export function useDrawing(initialVector: SketchVector, initialInk: InkName): Drawing {
  const { t } = useTranslation();
  const [history, setHistory] = useState(() => createHistory(initialVector));
  const [tool, setTool] = useState<ToolName>("pen");
  // Dimensions keep a colour of their own, so that they stand out from what they measure.
  const [inks, setInks] = useState({ drawing: initialInk, dimension: "amber" as InkName });
  const [selection, setSelection] = useState<{ shapeId?: number; isMovePending?: boolean }>({});
  const [labeledShape, editLabel] = useState<LabeledShape>();

  const vector = history.present;
  const selectedShape = vector.shapes.find(({ id }) => id === selection.shapeId);
  const inkGroup = tool === "dimension" ? "dimension" : "drawing";

  function commitShape(shape: Shape): void {
    const nextVector = { ...vector, shapes: upsertShape(vector.shapes, shape) };
    if (exceedsSizeLimit(nextVector)) {
      showToast(t("sketches.full", { limitKb: MAX_SKETCH_VECTOR_BYTES / 1000 }), { isError: true });
    } else {
      setHistory(pushState(history, nextVector));
    }
  }

  return {
    vector,
    tool,
    ink: selectedShape?.ink ?? inks[inkGroup],
    selectedShape,
    isMovePending: Boolean(selectedShape && selection.isMovePending),
    labeledShape,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    editLabel,
    commitShape,
    selectShape: (shape) => setSelection({ shapeId: shape?.id }),
    startMove: () => setSelection({ ...selection, isMovePending: true }),
    undoChange: () => setHistory(undoStep),
    redoChange: () => setHistory(redoStep),

    selectTool(nextTool) {
      setTool(nextTool);
      setSelection({});
    },

    finishMove(center) {
      if (selectedShape) {
        commitShape(centerShapeAt(selectedShape, center, vector.sheet));
        setSelection({ shapeId: selectedShape.id });
      }
    },

    selectInk(ink) {
      if (selectedShape) {
        commitShape({ ...selectedShape, ink });
      } else {
        setInks({ ...inks, [inkGroup]: ink });
      }
    },

    deleteShape(shape) {
      const shapes = vector.shapes.filter(({ id }) => id !== shape.id);
      setHistory(pushState(history, { ...vector, shapes }));
    },
  };
}
