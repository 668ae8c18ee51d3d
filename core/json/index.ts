export { outlineJson, type OutlineLine, summariseJson } from './outline';
export { parseJson } from './parseJson';
export { MAX_JSON_DEPTH } from './plainJson';
export { stringifyJson } from './stringifyJson';
