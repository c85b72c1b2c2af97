import { createHash } from "node:crypto";

/** A reproducible source of random choices. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  drawFraction(): number {
    this.drawCount += 1;
    return (
      createHash("sha1").update(`${this.seed}/${this.drawCount}`).digest().readUInt32BE() / 2 ** 32
    );
  }

  drawInteger(exclusiveMaximum: number): number {
    return Math.floor(this.drawFraction() * exclusiveMaximum);
  }

  drawBoolean(probability = 0.5): boolean {
    return this.drawFraction() < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)];
  }
}
