export { CollectionsScreen } from './screens/CollectionsScreen';
export { DatabasesScreen } from './screens/DatabasesScreen';
export { DocumentScreen } from './screens/DocumentScreen';
export { DocumentsScreen } from './screens/DocumentsScreen';
