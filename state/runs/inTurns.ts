/** How many of a server's functions are asked about at once. It leaves a host's fourth slot to health. */
export const AT_ONCE = 3;

/**
 * Works through `queue`, which may grow meanwhile, `width` items at a time. Each `false` from
 * `work` narrows that by one, and what is left when none remains stays in the queue.
 */
export async function inTurns<Item>(
  queue: Item[],
  width: number,
  work: (item: Item) => Promise<boolean>,
): Promise<void> {
  async function takeTurns(): Promise<void> {
    for (let item = queue.shift(); item !== undefined; item = queue.shift()) {
      if (!(await work(item))) return;
    }
  }
  await Promise.all(Array.from({ length: width }, takeTurns));
}
