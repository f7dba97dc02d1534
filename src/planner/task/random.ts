/** A seeded xorshift generator, so that the same job always gives the same plans. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed + 1, 0x9e3779b1) | 1;
  }

  /** Uniform in [0, 1). */
  nextFloat(): number {
    let state = this.state;
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    this.state = state;
    return (state >>> 2) / 0x40000000;
  }

  /** Uniform from 0 to `count` - 1. */
  nextIndex(count: number): number {
    return (this.nextFloat() * count) | 0;
  }

  /** Exponential with a mean of 1. Times a temperature, it is the rise in cost that an annealing step accepts. */
  nextExponential(): number {
    return -Math.log(1 - this.nextFloat());
  }

  pickElement<Element>(elements: readonly Element[]): Element {
    return elements[this.nextIndex(elements.length)];
  }
}
