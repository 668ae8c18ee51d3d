export { BucketsScreen } from './screens/BucketsScreen';
export { FilesScreen } from './screens/FilesScreen';
