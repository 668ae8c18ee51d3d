export type * from './ServerClient';
