import type { ApiUser } from "./apiUser";
import { drawRoom } from "./demoImages";
import { RasterCanvas } from "./rasterCanvas";
import { INKS, sheetColors } from "../../constants/sketch";
import type { Point } from "../../domain/sketch/geometry";
import { listOutlinePoints } from "../../domain/sketch/shapes";
import {
  createVector,
  serializeVector,
  type Shape,
  type SketchVector,
} from "../../domain/sketch/vector";
import type { StructureNode } from "../../types/records";

type Coordinates = [startX: number, startY: number, endX: number, endY: number];

const PNG_LINE_WIDTH = 8;

function buildEnds([startX, startY, endX, endY]: Coordinates): { start: Point; end: Point } {
  return { start: { x: startX, y: startY }, end: { x: endX, y: endY } };
}

function buildDimension(id: number, coordinates: Coordinates, metres: string): Shape {
  const length = { value: metres, unit: "m" } as const;
  return { id, type: "dimension", ink: "amber", ...buildEnds(coordinates), length };
}

/** A little more than one turn, as a hand would circle something. */
function buildLoop(center: Point, radiusX: number, radiusY: number): Point[] {
  return Array.from({ length: 27 }, (_, index) => ({
    x: center.x + (radiusX + index / 2) * Math.cos((index * Math.PI) / 12 + 3.4),
    y: center.y + (radiusY + index / 2) * Math.sin((index * Math.PI) / 12 + 3.4),
  }));
}

const WINDOW_WALL: Shape[] = [
  buildDimension(1, [160, 102, 160, 562], "2.5"),
  buildDimension(2, [516, 135, 766, 135], "1.26"),
  buildDimension(3, [219, 650, 828, 650], "3.5"),
  { id: 4, type: "pen", ink: "red", points: buildLoop({ x: 685, y: 495 }, 135, 62) },
  { id: 5, type: "text", ink: "red", center: { x: 440, y: 490 }, text: "Feucht" },
];

const FLOOR_PLAN: Shape[] = [
  { id: 1, type: "rectangle", ink: "black", ...buildEnds([250, 450, 850, 950]) },
  { id: 2, type: "rectangle", ink: "blue", ...buildEnds([600, 450, 850, 650]) },
  { id: 3, type: "text", ink: "blue", center: { x: 725, y: 550 }, text: "Dusche" },
  { id: 4, type: "line", ink: "black", ...buildEnds([320, 950, 420, 850]) },
  buildDimension(5, [250, 380, 850, 380], "4.2"),
  buildDimension(6, [140, 450, 140, 950], "3.5"),
];

/** The seed's rasterizer has no fonts, so the PNG gets its labels when the app saves it again. */
function drawOutlines(canvas: RasterCanvas, { shapes, sheet }: SketchVector): void {
  const scale = canvas.width / sheet.width;
  for (const shape of shapes) {
    const points = listOutlinePoints(shape).map(({ x, y }) => [x * scale, y * scale] as const);
    points.forEach((point, index) => {
      const nextPoint = points[index + 1];
      if (nextPoint) {
        canvas.drawLine(point, nextPoint, PNG_LINE_WIDTH, INKS[shape.ink].color);
      }
    });
  }
}

export async function seedSketches(author: ApiUser, room: StructureNode): Promise<void> {
  async function createSketch(name: string, shapes: Shape[], photo?: RasterCanvas): Promise<void> {
    const vector = { ...createVector(photo), shapes };
    const baseFileRef = photo && (await author.uploadFile(photo.toPngFile(`${name}.png`)));
    const canvas =
      photo ?? new RasterCanvas(vector.sheet.width, vector.sheet.height, sheetColors.paper);
    drawOutlines(canvas, vector);
    await author.post("/sketches", {
      projectId: room.projectId,
      nodeId: room.id,
      name,
      baseFileRef,
      vectorJson: serializeVector(vector),
      pngRef: await author.uploadFile(canvas.toPngFile(`${name}.png`)),
    });
  }

  await createSketch("Grundriss", FLOOR_PLAN);
  const photo = drawRoom({ palette: "sand", details: ["window", "damp"] });
  await createSketch("Fensterwand", WINDOW_WALL, photo);
}
