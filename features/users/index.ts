export { UsersScreen } from './screens/UsersScreen';
