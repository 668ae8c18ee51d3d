export { FleetQueues } from './components/FleetQueues';
export { QueueLines } from './components/QueueLines';
export { ServerQueues } from './components/ServerQueues';
export { QueueScreen } from './screens/QueueScreen';
export { QueuesScreen } from './screens/QueuesScreen';
