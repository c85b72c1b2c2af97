import type { Point } from "./geometry";
import type { ShapeDrag } from "./tools";
import type { Shape } from "./vector";

/** The shape under the finger. It is an external store, so a pointer move renders only that shape. */
export class ShapeDraft {
  private touchOrigin: Point = { x: 0, y: 0 };
  private dragShape: ShapeDrag | undefined;
  private shape: Shape | undefined;
  private readonly listeners = new Set<() => void>();

  readonly getShape = (): Shape | undefined => this.shape;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getTouchOrigin(): Point {
    return this.touchOrigin;
  }

  /** Keeps the first contact, because a drag is recognized only after the finger has moved. */
  setTouchOrigin(screenPoint: Point): void {
    this.touchOrigin = screenPoint;
  }

  startDrag(dragShape: ShapeDrag | undefined, point: Point): void {
    this.dragShape = dragShape;
    this.movePointer(point);
  }

  movePointer(point: Point): void {
    this.setShape(this.dragShape?.(point));
  }

  clearShape(): void {
    this.dragShape = undefined;
    this.setShape(undefined);
  }

  private setShape(shape: Shape | undefined): void {
    this.shape = shape;
    this.listeners.forEach((listener) => listener());
  }
}
