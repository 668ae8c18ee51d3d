export { type Clause, readClause } from './clause';
export { filterableFields, operatorsFor, sortableFields, takesValue } from './fields';
export { allowsFilter, type Filter } from './filter';
export type { ValueProblem } from './reading';
export { cleanText, MAX_FILTER_TEXT, straightensQuotes } from './text';
