export { causeHeadline, causeKey } from './cause';
