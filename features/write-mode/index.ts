export { DocumentActions } from './components/DocumentActions';
export { WriteBanner } from './components/WriteBanner';
export { WriteModeControls } from './components/WriteModeControls';
export { ChangesScreen } from './screens/ChangesScreen';
export { EditDocumentScreen } from './screens/EditDocumentScreen';
