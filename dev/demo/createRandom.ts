const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that a scenario gives the same records on every run. */
export function createRandom(seed: number) {
  let state = seed;

  /** From `min` through `max`. */
  function getInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  function pickItem<Items extends readonly [unknown, ...unknown[]]>(items: Items): Items[number] {
    return items[getInteger(0, items.length - 1)] ?? items[0];
  }

  return { getInteger, pickItem };
}

export type Random = ReturnType<typeof createRandom>;
