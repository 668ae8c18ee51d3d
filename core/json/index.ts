export { outlineJson, type OutlineLine, summariseJson } from './outline';
export { MAX_JSON_DEPTH, parseJson } from './parseJson';
export { stringifyJson } from './stringifyJson';
