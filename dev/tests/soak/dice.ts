import { noise } from '../../server';

export function dice(seed: number) {
  let draws = seed * 1_000_003;
  const random = () => noise((draws += 1));
  return { random, pick: (items) => items[Math.floor(random() * items.length)] };
}
