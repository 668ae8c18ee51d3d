export { EditServerScreen } from './screens/EditServerScreen';
export { ServerFormScreen } from './screens/ServerFormScreen';
