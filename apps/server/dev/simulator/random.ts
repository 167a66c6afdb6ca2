import { createHash } from 'node:crypto';

/** Returns a number from 0 up to, but not including, 1. */
export type Random = () => number;

export function createSeededRandom(seed: number): Random {
  let callCount = 0;
  return () => createHash('sha256').update(`${seed} ${callCount++}`).digest().readUInt32BE() / 2 ** 32;
}

export function pickItem<Item>(items: readonly Item[], random: Random): Item | undefined {
  return items[Math.floor(random() * items.length)];
}
