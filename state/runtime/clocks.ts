import type { Clocks } from '@midwatch/core';

export function readClocks(): Clocks {
  return { wall: Date.now(), steady: performance.now() };
}
