import type { InkName } from "../domain/sketch/vector";

const BLACK = "#14202E";
const WHITE = "#FFFFFF";

/** A sketch looks the same in both themes. `contrast` is legible on `color`, and behind it. */
export const INKS: Record<InkName, { color: string; contrast: string }> = {
  black: { color: BLACK, contrast: WHITE },
  white: { color: WHITE, contrast: BLACK },
  red: { color: "#DC2F24", contrast: WHITE },
  blue: { color: "#1F66AB", contrast: WHITE },
  amber: { color: "#FFB81F", contrast: BLACK },
};

export const sheetColors = {
  paper: WHITE,
  minorGridLine: "#E6EBF1",
  majorGridLine: "#CBD5E1",
  selection: "#2F8FEF",
};
