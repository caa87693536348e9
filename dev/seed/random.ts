import { shuffler } from 'd3-array';

export interface RandomSource {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  /** Returns an integer in [min, max]. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns a shuffled copy. */
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

// The linear congruential generator from Numerical Recipes.
const MULTIPLIER = 1664525;
const INCREMENT = 1013904223;
const MODULUS = 2 ** 32;

export function createRandomSource(seed: number): RandomSource {
  let state = seed;

  function getFraction(): number {
    state = (MULTIPLIER * state + INCREMENT) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getFraction,
    getInteger,
    pickItem: items => items[getInteger(0, items.length - 1)]!,
    shuffleItems: items => shuffler(getFraction)([...items]),
  };
}
