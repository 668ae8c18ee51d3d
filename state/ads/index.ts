export type * from './AdProvider';
