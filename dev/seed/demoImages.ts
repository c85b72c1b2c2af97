/** Pictures of rooms for the demo company, drawn in one-point perspective. */
import { type Point, RasterCanvas } from "./rasterCanvas";

const WIDTH = 1280;
const HEIGHT = 960;
/** The edges of the wall that faces the viewer. */
const [LEFT, TOP, RIGHT, BOTTOM] = [280, 130, 1060, 720];
const WHITE = "#F7F7F4";

const PALETTES = {
  sand: { wall: "#D3C9B8", sideWall: "#B9AD9A", floor: "#75685A", joint: "#EAE4D8" },
  sage: { wall: "#B8C7C1", sideWall: "#9AABA5", floor: "#5F6563", joint: "#E2EAE7" },
  slate: { wall: "#C2C9D3", sideWall: "#A3ACB9", floor: "#565B63", joint: "#E6EAEF" },
  clay: { wall: "#D6B9A1", sideWall: "#BB9C83", floor: "#86674A", joint: "#EEDFD2" },
};

type Palette = (typeof PALETTES)["sand"];
type DrawDetail = (canvas: RasterCanvas, palette: Palette) => void;

const DETAILS = {
  tiles(canvas, { joint }) {
    for (let x = LEFT + 130; x < RIGHT; x += 130) {
      canvas.drawLine([x, TOP], [x, BOTTOM], 4, joint);
    }
    for (let y = TOP + 72; y < BOTTOM; y += 72) {
      canvas.drawLine([LEFT, y], [RIGHT, y], 4, joint);
    }
  },
  freshPaint(canvas) {
    canvas.fillRectangle([LEFT, TOP], [580, BOTTOM], "#F1EEE6");
    canvas.fillRectangle([580, TOP], [640, 470], "#F1EEE6");
  },
  window(canvas) {
    canvas.fillRectangle([660, 230], [980, 520], WHITE);
    canvas.fillRectangle([676, 246], [812, 504], "#CFE4F7");
    canvas.fillRectangle([828, 246], [964, 504], "#DAEBFA");
    canvas.fillRectangle([644, 520], [996, 536], "#DDDAD2");
  },
  door(canvas) {
    canvas.fillRectangle([350, 250], [570, BOTTOM], WHITE);
    canvas.fillRectangle([366, 266], [554, BOTTOM], "#8F7452");
    canvas.drawLine([504, 500], [540, 500], 8, "#D9DBDD");
  },
  basin(canvas) {
    canvas.fillEllipse([460, 330], 84, 84, WHITE);
    canvas.fillEllipse([460, 330], 76, 76, "#DCE8EE");
    canvas.drawLine([460, 468], [460, 650], 16, "#8C949C");
    canvas.fillEllipse([460, 540], 100, 44, "#E9EBEA");
    canvas.fillRectangle([352, 496], [568, 540], WHITE);
  },
  damp(canvas) {
    canvas.fillEllipse([860, 640], 150, 58, "#A39C84");
    canvas.fillEllipse([940, 612], 84, 62, "#A39C84");
    canvas.fillEllipse([900, 652], 92, 36, "#7F7C66");
  },
  crack(canvas) {
    canvas.drawLine([540, TOP], [590, 230], 5, "#5C554B");
    canvas.drawLine([590, 230], [566, 300], 5, "#5C554B");
    canvas.drawLine([566, 300], [622, 410], 4, "#5C554B");
    canvas.drawLine([622, 410], [606, 500], 3, "#5C554B");
  },
  ladder(canvas) {
    for (let y = 420; y < 830; y += 90) {
      canvas.drawLine([760 - (y - 360) / 10, y], [850 + (y - 360) / 10, y], 14, "#B98F4E");
    }
    canvas.drawLine([760, 360], [712, 840], 16, "#D2A860");
    canvas.drawLine([850, 360], [898, 840], 16, "#D2A860");
  },
  bucket(canvas) {
    canvas.fillEllipse([480, 860], 64, 18, WHITE);
    canvas.fillRectangle([416, 760], [544, 860], WHITE);
    canvas.fillRectangle([416, 796], [544, 836], "#1F66AB");
    canvas.fillEllipse([480, 760], 64, 18, "#DDDAD2");
  },
} satisfies Record<string, DrawDetail>;

export interface RoomScene {
  palette: keyof typeof PALETTES;
  /** Drawn in this order. */
  details: readonly (keyof typeof DETAILS)[];
}

function fillHorizontalPlane(
  canvas: RasterCanvas,
  nearY: number,
  farY: number,
  color: string,
): void {
  const corners: Point[] = [
    [0, nearY],
    [LEFT, farY],
    [RIGHT, farY],
    [WIDTH, nearY],
  ];
  canvas.fillConvexPolygon(corners, color);
}

/** Returns a canvas of 1280 × 960 px; `toPngFile` turns it into an upload. */
export function drawRoom(scene: RoomScene): RasterCanvas {
  const palette = PALETTES[scene.palette];
  const canvas = new RasterCanvas(WIDTH, HEIGHT, palette.sideWall);
  canvas.fillRectangle([LEFT, TOP], [RIGHT, BOTTOM], palette.wall);
  fillHorizontalPlane(canvas, 0, TOP, "#E4E2DC");
  fillHorizontalPlane(canvas, HEIGHT, BOTTOM, palette.floor);
  canvas.fillRectangle([LEFT, BOTTOM - 16], [RIGHT, BOTTOM], palette.joint);
  for (const detail of scene.details) {
    DETAILS[detail](canvas, palette);
  }
  return canvas;
}
