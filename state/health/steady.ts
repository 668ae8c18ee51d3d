import type { Server } from '@midwatch/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { perRuntime, type Runtime } from '../runtime';

type Steady<Value> = (
  runtime: Runtime,
  server: Server,
  inputs: unknown[],
  derive: () => Value,
) => Value;

/** Derives a value anew only when an input changes, and keeps the same object while it says the same. */
export function steadyPerServer<Value>(): Steady<Value> {
  const latestOf = perRuntime(() => new WeakMap<Server, { inputs: unknown[]; value: Value }>());
  return (runtime, server, inputs, derive) => {
    const latest = latestOf(runtime).get(server);
    if (latest?.inputs.every((input, index) => input === inputs[index])) return latest.value;
    const value = replaceEqualDeep(latest?.value, derive());
    latestOf(runtime).set(server, { inputs, value });
    return value;
  };
}
