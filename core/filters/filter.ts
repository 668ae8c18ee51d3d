import type { Sort } from '../model';
import type { Allowance } from '../tiers';
import type { Clause } from './clause';

export interface Filter {
  /** A document must meet all of them. */
  clauses: Clause[];
  sort?: Sort;
}

export function allowsFilter(allowance: Allowance, { clauses }: Filter): boolean {
  return (
    clauses.length <= allowance.conditions &&
    clauses.every(({ operator }) => allowance.operators.includes(operator))
  );
}
