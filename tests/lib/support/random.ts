const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that a failing property test fails the same way again. */
export function createRandom(seed: number) {
  let state = seed;

  function getInteger(exclusiveMax: number) {
    state = (state * MULTIPLIER) % MODULUS;
    return state % exclusiveMax;
  }

  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(items.length)],
  };
}
