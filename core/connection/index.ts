export { isCloudEndpoint, readEndpoint } from './endpoint';
export * from './serverForm';
