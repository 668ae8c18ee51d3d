import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('writeMode', {
  writeMode: 'Write mode',
  banner: 'Write mode · {{name}}',
  countdown: ' · {{minutes}}:{{seconds}}',
  turnOnTitle: 'Allow writes to {{name}}?',
  turnOnDetail:
    'For 10 minutes you can edit and delete its live documents. Switching server ends this sooner.',
  turnOnToUndo: 'Undo writes to {{name}}. Allow writes for 10 minutes, and undo this change?',
  turnOn: 'Turn on',

  edit: 'Edit',
  editing: 'Editing in {{collection}}',
  json: 'Document JSON',
  changedFields_one: '{{count}} changed field',
  changedFields_other: '{{count}} changed fields',
  editHint: 'Each field that you change is listed here, and only those are sent.',
  leftOut: 'Large fields',
  leftOutNote_one: 'One large field is listed under the text. Saving leaves it as it is.',
  leftOutNote_other:
    '{{count}} large fields are listed under the text. Saving leaves them as they are.',
  bringIn: 'Edit {{key}} too',
  characters: '{{length, number}} characters',
  nothingChanged: 'No field differs yet',
  notSaved: 'Not sent. The mistake is named under the text.',
  old: 'Old',
  new: 'New',
  absent: 'no such field',
  save: 'Save',
  saved: 'Saved',
  savedAltered: 'Saved, but the server altered {{keys}}',
  changedSinceOpened: 'This document changed since you opened it',
  changedSinceEdit: 'This document changed since your edit',
  overwriteDetail: 'Only these fields would be written. “Old” is what the document holds now.',
  overwrite: 'Overwrite',

  delete: 'Delete',
  deleteTitle: 'Delete this document?',
  server: 'Server',
  database: 'Database',
  collection: 'Collection',
  documentId: 'Document ID',
  undoHint: 'You can undo this in Changes while the app stays open.',
  undoRestHint: 'You can undo the rest in Changes while the app stays open.',
  lossesTitle: 'What undo cannot bring back',
  changedBeforeDelete: 'It or its links changed a moment ago, so it was not deleted',
  changedBeforeDeleteDetail: 'This is its latest version. Check it, then confirm again.',
  cancel: 'Cancel',
  deleted: 'Document deleted',

  changes: 'Changes',
  changesSubtitle: 'Kept until the app closes',
  noChanges: 'Nothing edited or deleted yet',
  noChangesDetail: 'What you write to this server is listed here, ready to be undone.',
  editedTitle: 'Edited {{id}}',
  deletedTitle: 'Deleted {{id}}',
  changePlace: '{{database}} / {{collection}} · {{time}}',
  undo: 'Undo',
  restored: 'Document restored',
  restoredInPart: 'Restored only in part',
  unrestored: 'Still different from before: {{keys}}',
  undoTakesLinks: 'Undo takes the documents in {{keys}} back from any owner they have now.',
  nothingWritten: 'Nothing was written',
  copyOld: 'Copy the old data',
  checkAgain: 'Check again',
  checkFailed: 'Could not check the unanswered writes',
});

export const statusWords = defineStrings('changeStatus', {
  unconfirmed: 'Unconfirmed',
  notApplied: 'Not applied',
  undoUnconfirmed: 'Undo unconfirmed',
  undone: 'Undone',
  undoneInPart: 'Partly undone',
});

export const outcomeTitle = defineStrings('writeOutcomeTitle', {
  off: 'Write mode is off',
  locked: 'The app was locked',
  offline: 'This phone is offline',
  silent: 'This server is not answering its checks',
  busy: 'A request for this document is under way',
  owned: '{{id}} belongs to {{ownerId}}',
  gone: 'This document no longer exists',
  unconfirmed: 'Unconfirmed: the server gave no clear answer',
  notApplied: 'The write has not reached the document',
});

export const outcomeAdvice = defineStrings('writeOutcomeAdvice', {
  off: 'Nothing is sent until you tap the lock above and allow writes again.',
  locked: 'Nothing was sent. Try again.',
  offline: 'Nothing was sent. Try again when the connection returns.',
  silent: 'Nothing was sent. Try again when its health is no longer stale.',
  busy: 'Nothing more was sent. Wait for it to finish.',
  owned: 'Nothing was sent. To move it in a way that can be undone, edit "{{ownerKey}}" on {{id}}.',
  gone: 'Nothing was sent. If you deleted it here, undo that first.',
  unconfirmed: '{{cause}}. The write is not sent again, and Changes can check what came of it.',
  notApplied: '{{cause}}. The write is not sent again by itself, and it is safe to try again.',
});

export const mistakeWords = defineStrings('draftMistake', {
  syntax: 'Invalid JSON on line {{line}}: {{detail}}',
  curlyQuote: 'Invalid JSON on line {{line}}: a curly quote stands where a straight " belongs',
  notAnObject: 'A document is one JSON object, in { and }.',
  tooLarge: 'A figure is too large, or lists are nested too deeply, for any field.',
  removed: '"{{key}}" was removed, but a field cannot be. Put it back, as null to clear it.',
  system: '"{{key}}" is a system field and cannot be changed here. Take it out.',
  operator: 'A server would run the value of "{{key}}" as an operator instead of storing it.',
  notAnId: '"{{key}}" takes the ID of a related document, or null.',
  notIds: '"{{key}}" takes a list of related documents’ IDs. Use [] for none.',
});

export const cautionWords = defineStrings('editCaution', {
  nullBecomesDefault: 'The server stores the default, {{fallback}}, in place of null.',
  nullBecomesEmptyList: 'The server gives null back as an empty list.',
  emptyBecomesNow: 'The server stores the current time in place of an empty datetime.',
  timeBecomesUtc: 'The server stores times in UTC, and takes one with no zone as UTC.',
  floatIsRounded: 'Most servers give back only 14 of its digits.',
  filledByAnyEdit:
    'Any edit makes the server put the default in this null, and undo cannot restore it.',
  defaultReplacesNull: 'Undo cannot restore null: the server would store {{fallback}}.',
  requiredRefusesNull: 'Undo cannot restore null, because this field is required.',
  oldValueIsOperator: 'Undo cannot restore the old text: a server would run it as an operator.',
  unknownIdIsDropped: 'The server drops an ID that names no document.',
  takenFromOwner:
    'If another document holds this link it loses it, and undo does not give it back.',
});

export const lossWords = defineStrings('deleteLoss', {
  cascade_one:
    '1 related document in {{collection}} is deleted too, as is any that cascades from it.',
  cascade_other:
    '{{total}} related documents in {{collection}} are deleted too, as is any that cascades from them.',
  unlinked_one: '1 document in {{collection}} loses its link to this one.',
  unlinked_other: '{{total}} documents in {{collection}} lose their link to this one.',
  maybeUnlinked: 'Any document in {{collection}} that links to this one loses that link.',
  defaultReplacesNull: 'The null in "{{key}}" would come back as the field’s default.',
  requiredRefusesNull: 'The document itself, as long as "{{key}}" is required: it is null here.',
  creationTime: 'Its creation time, which servers before Appwrite 1.8 set anew.',
  noFields: 'The document itself: servers before Appwrite 1.8 create none without fields.',
});
