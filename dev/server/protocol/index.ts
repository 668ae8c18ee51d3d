export * from './access';
export type * from './context';
export * from './errors';
export * from './filters';
export * from './paging';
export * from './queries';
export * from './replies';
export * from './resourceList';
export * from './versions';
