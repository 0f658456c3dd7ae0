import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Returns an integer from `min` to `max`, both included. */
  getInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return {
    getInteger: (min, max) => uniformInt(generator, min, max),
    pickItem(items) {
      const item = items[uniformInt(generator, 0, items.length - 1)];
      if (item === undefined) {
        throw new RangeError('items must not be empty');
      }
      return item;
    },
  };
}
