export * from './mask';
export { MASK } from './scan';
