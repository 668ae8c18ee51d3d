export * from './parseJson';
export * from './stringifyJson';
