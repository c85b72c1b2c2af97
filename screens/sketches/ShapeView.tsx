import { memo, type ReactElement } from "react";
import { Circle, G, Path, Polyline, Rect, Text } from "react-native-svg";

import { INKS } from "../../constants/sketch";
import { fontFamilies } from "../../constants/theme";
import type { Rectangle, Size } from "../../domain/sketch/geometry";
import {
  getDecimalPlaces,
  getLabelBounds,
  LABEL_FONT,
  LABEL_LINE_HEIGHT,
  listOutlinePoints,
  listTextLines,
} from "../../domain/sketch/shapes";
import { buildStrokePath } from "../../domain/sketch/strokes";
import type { DimensionShape, InkName, Shape } from "../../domain/sketch/vector";
import { useFormatter } from "../../hooks/useFormatter";

// These lengths are sheet units.
const STROKE_WIDTH = 8;
const DIMENSION_STROKE_WIDTH = 6;
const END_POINT_RADIUS = 12;
const LABEL_RADIUS = 16;
/** From the middle of a line to its baseline. The platforms disagree on `alignmentBaseline`. */
const BASELINE_OFFSET = LABEL_FONT.size * 0.36;

const OUTLINE_PROPS = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

interface LabelProps {
  lines: readonly string[];
  bounds: Rectangle;
  ink: InkName;
}

/** Text on a filled box, which keeps it legible on any photo. */
function Label({ lines, bounds, ink }: LabelProps): ReactElement {
  const firstLineY = bounds.y + (bounds.height - (lines.length - 1) * LABEL_LINE_HEIGHT) / 2;
  return (
    <G>
      <Rect {...bounds} rx={LABEL_RADIUS} fill={INKS[ink].color} />
      {lines.map((line, index) => (
        <Text
          key={index}
          x={bounds.x + bounds.width / 2}
          y={firstLineY + index * LABEL_LINE_HEIGHT + BASELINE_OFFSET}
          textAnchor="middle"
          fontFamily={`${fontFamilies.bold}, sans-serif`}
          fontSize={LABEL_FONT.size}
          fill={INKS[ink].contrast}
        >
          {line}
        </Text>
      ))}
    </G>
  );
}

function Outline({ shape, strokeWidth }: { shape: Shape; strokeWidth: number }): ReactElement {
  const points = listOutlinePoints(shape).map(({ x, y }) => `${x},${y}`);
  return (
    <Polyline
      {...OUTLINE_PROPS}
      points={points.join(" ")}
      stroke={INKS[shape.ink].color}
      strokeWidth={strokeWidth}
    />
  );
}

function Dimension({ shape, sheet }: { shape: DimensionShape; sheet: Size }): ReactElement {
  const { formatInput } = useFormatter();
  const { start, end, length, ink } = shape;
  return (
    <G>
      <Outline shape={shape} strokeWidth={DIMENSION_STROKE_WIDTH} />
      <Circle cx={start.x} cy={start.y} r={END_POINT_RADIUS} fill={INKS[ink].color} />
      <Circle cx={end.x} cy={end.y} r={END_POINT_RADIUS} fill={INKS[ink].color} />
      {length && (
        <Label
          lines={[`${formatInput(length.value, getDecimalPlaces(length))} ${length.unit}`]}
          bounds={getLabelBounds(shape, sheet)}
          ink={ink}
        />
      )}
    </G>
  );
}

interface ShapeViewProps {
  shape: Shape;
  sheet: Size;
}

export const ShapeView = memo(function ShapeView({ shape, sheet }: ShapeViewProps): ReactElement {
  switch (shape.type) {
    case "pen":
      return (
        <Path
          {...OUTLINE_PROPS}
          d={buildStrokePath(shape.points)}
          stroke={INKS[shape.ink].color}
          strokeWidth={STROKE_WIDTH}
        />
      );
    case "line":
    case "rectangle":
      return <Outline shape={shape} strokeWidth={STROKE_WIDTH} />;
    case "dimension":
      return <Dimension shape={shape} sheet={sheet} />;
    case "text":
      return (
        <Label lines={listTextLines(shape)} bounds={getLabelBounds(shape, sheet)} ink={shape.ink} />
      );
  }
});
