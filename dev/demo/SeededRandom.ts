const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** The MINSTD generator: the same seed gives the same demo data on every run. */
export class SeededRandom {
  constructor(private seed: number) {}

  /** Returns a number between 0 and 1, exclusive. */
  getFraction(): number {
    this.seed = (this.seed * MULTIPLIER) % MODULUS;
    return this.seed / MODULUS;
  }

  pickItem<Item>(items: Item[] = []): Item | undefined {
    return items[Math.floor(this.getFraction() * items.length)];
  }

  /** Rounds up or down, so that the mean of the results is `value`. */
  roundNumber(value: number): number {
    return Math.floor(value + this.getFraction());
  }
}
