/** A reproducible pseudorandom sequence (Mulberry32). */
export class SeededRandom {
  constructor(private state: number) {}

  /** From 0 up to but not including 1. */
  getFraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let value = Math.imul(this.state ^ (this.state >>> 15), 1 | this.state);
    value = (value + Math.imul(value ^ (value >>> 7), 61 | value)) ^ value;
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are included. */
  getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.getFraction() * (maximum - minimum + 1));
  }

  getNumber(maximum: number, decimalCount = 2): number {
    return Number((this.getFraction() * maximum).toFixed(decimalCount));
  }

  getBoolean(probability = 0.5): boolean {
    return this.getFraction() < probability;
  }

  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)]!;
  }
}
