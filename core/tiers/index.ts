export * from './allowance';
