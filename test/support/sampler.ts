export class EmptyChoiceError extends Error {}

export interface Sampler {
  /** An integer from `min` to `max`, both included. */
  pickInteger: (min: number, max: number) => number;
  /** Throws `EmptyChoiceError` where `items` is empty. */
  pick: <const Item>(items: readonly Item[]) => Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same seed gives the same choices. */
export function createSampler(seed: number): Sampler {
  let state = (((seed + 1) * 7_919_317) % (MODULUS - 1)) + 1;
  function pickInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }
  return {
    pickInteger,
    pick(items) {
      if (items.length === 0) throw new EmptyChoiceError('items is empty');
      return items[pickInteger(0, items.length - 1)];
    },
  };
}
