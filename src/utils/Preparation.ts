const SLICE_LENGTH = 250;

/**
 * Builds something from a long list a slice at a time, before the user needs it, so that neither
 * opening a screen nor the first use of it has to wait for the whole.
 */
export class Preparation<Item, Result> {
  private done = 0;

  constructor(
    private readonly items: readonly Item[],
    private readonly built: Result,
    private readonly add: (built: Result, item: Item) => void,
  ) {}

  /** Works between other tasks. Returns the way to stop that. */
  start(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const carryOn = (): void => {
      this.addUpTo(this.done + SLICE_LENGTH);
      if (this.done < this.items.length) timer = setTimeout(carryOn, 0);
    };
    carryOn();
    return () => clearTimeout(timer);
  }

  /** Does at once whatever is left. */
  result(): Result {
    this.addUpTo(this.items.length);
    return this.built;
  }

  private addUpTo(end: number): void {
    for (const item of this.items.slice(this.done, end)) {
      this.add(this.built, item);
      this.done++;
    }
  }
}
