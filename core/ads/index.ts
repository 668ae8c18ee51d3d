export * from './machine';
export * from './slot';
