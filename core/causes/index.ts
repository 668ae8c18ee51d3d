export { causeHeadline, causeKey, readCause } from './cause';
