export * from './outline';
export * from './parseJson';
export * from './stringifyJson';
