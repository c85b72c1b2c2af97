import type { Point } from "./geometry";
import type { ShapeDrag } from "./tools";
import type { Shape } from "./vector";

/** The shape under the finger. It is an external store, so a pointer move renders only that shape. */
export class ShapeDraft {
  private dragShape: ShapeDrag | undefined;
  private shape: Shape | undefined;
  private readonly listeners = new Set<() => void>();

  readonly getShape = (): Shape | undefined => this.shape;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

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
