export { deleteDocument, saveEdit, undoChange } from './actions';
export type { WriteOutcome } from './attempt';
export { changesOf, useChanges } from './changes';
export {
  type DeletePreview,
  deletePreviewQuery,
  type OpenedDocument,
  openedDocumentQuery,
} from './previews';
export { settleChanges } from './reading';
export { turnWriteModeOff, turnWriteModeOn, useWriteMode, useWriteSecondsLeft } from './writeMode';
