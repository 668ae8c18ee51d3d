export { causeKey, readCause } from './cause';
