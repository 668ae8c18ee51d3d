export * from './clause';
export * from './fields';
export * from './filter';
export type { ValueProblem } from './reading';
export { cleanText, MAX_FILTER_TEXT, straightensQuotes } from './text';
