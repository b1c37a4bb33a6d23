import { createHash } from 'node:crypto';

// The parameters of the Park–Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

export interface Random {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  /** Returns true with the given probability. */
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a pseudorandom generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  let state = (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
  };
}
