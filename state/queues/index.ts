export { recordQueueDepths, updateQueueHistories } from './history';
