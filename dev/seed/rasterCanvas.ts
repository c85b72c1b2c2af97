/** A minimal rasterizer that writes PNG files, so that the seed needs no image library. */
import { crc32, deflateSync } from "node:zlib";

export type Point = readonly [x: number, y: number];

const CHANNEL_COUNT = 3;
const PNG_SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
/** Bit depth 8, RGB, and the default compression, filter and interlace methods. */
const PNG_FORMAT = Buffer.from([8, 2, 0, 0, 0]);

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, content: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), content]);
  return Buffer.concat([encodeUint32(content.length), body, encodeUint32(crc32(body))]);
}

/** Returns the x coordinates at which the outline of a polygon crosses the height `y`. */
function findCrossings(points: readonly Point[], y: number): number[] {
  return points.flatMap(([x1, y1], index) => {
    const [x2, y2] = points.at(index - 1) ?? [x1, y1];
    const isCrossed = Math.min(y1, y2) <= y && y < Math.max(y1, y2);
    return isCrossed ? [x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)] : [];
  });
}

/** Colours are `#RRGGBB`. */
export class RasterCanvas {
  /** PNG scanlines: a filter byte of zero, then the pixels. */
  private readonly rows: Buffer[];

  constructor(
    readonly width: number,
    readonly height: number,
    backgroundColor: string,
  ) {
    this.rows = Array.from({ length: height }, () => Buffer.alloc(1 + width * CHANNEL_COUNT));
    this.fillRectangle([0, 0], [width, height], backgroundColor);
  }

  fillConvexPolygon(points: readonly Point[], color: string): void {
    const pixel = Buffer.from(color.slice(1), "hex");
    this.rows.forEach((row, y) => {
      const crossings = findCrossings(points, y + 0.5);
      const left = Math.max(0, Math.round(Math.min(...crossings)));
      const right = Math.min(this.width, Math.round(Math.max(...crossings)));
      if (left < right) {
        row.fill(pixel, 1 + left * CHANNEL_COUNT, 1 + right * CHANNEL_COUNT);
      }
    });
  }

  fillRectangle(topLeft: Point, bottomRight: Point, color: string): void {
    const [left, top] = topLeft;
    const [right, bottom] = bottomRight;
    this.fillConvexPolygon([topLeft, [right, top], bottomRight, [left, bottom]], color);
  }

  fillEllipse([x, y]: Point, radiusX: number, radiusY: number, color: string): void {
    const cornerCount = 48;
    const points = Array.from({ length: cornerCount }, (_, index): Point => {
      const angle = (2 * Math.PI * index) / cornerCount;
      return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
    });
    this.fillConvexPolygon(points, color);
  }

  drawLine([x1, y1]: Point, [x2, y2]: Point, lineWidth: number, color: string): void {
    const scale = lineWidth / 2 / Math.hypot(x2 - x1, y2 - y1);
    const [offsetX, offsetY] = [(y1 - y2) * scale, (x2 - x1) * scale];
    const corners: Point[] = [
      [x1 + offsetX, y1 + offsetY],
      [x2 + offsetX, y2 + offsetY],
      [x2 - offsetX, y2 - offsetY],
      [x1 - offsetX, y1 - offsetY],
    ];
    this.fillConvexPolygon(corners, color);
  }

  toPngFile(name: string): File {
    const header = Buffer.concat([encodeUint32(this.width), encodeUint32(this.height), PNG_FORMAT]);
    const content = Buffer.concat([
      PNG_SIGNATURE,
      encodeChunk("IHDR", header),
      encodeChunk("IDAT", deflateSync(Buffer.concat(this.rows))),
      encodeChunk("IEND", Buffer.alloc(0)),
    ]);
    return new File([content], name, { type: "image/png" });
  }
}
