import { createHash } from 'node:crypto';

export interface Random {
  /** Returns a multiple of `step` from `min` to `max`. */
  getInteger: (min: number, max: number, step?: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** The same `seed` gives the same sequence, so the demo is reproducible. */
export function createRandom(seed: string): Random {
  let callCount = 0;

  function getInteger(min: number, max: number, step = 1): number {
    callCount += 1;
    const hash = createHash('sha256').update(`${seed} ${callCount}`).digest().readUInt32BE();
    return min + (hash % ((max - min) / step + 1)) * step;
  }

  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  };
}
