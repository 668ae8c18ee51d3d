import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('documents', {
  databases: 'Databases',
  databaseCount_one: '{{total}} database',
  databaseCount_other: '{{total}} databases',
  noDatabases: 'No databases',
  noDatabasesDetail: 'Create one in the Appwrite console, then refresh.',

  collectionCount_one: '{{total}} collection',
  collectionCount_other: '{{total}} collections',
  fieldCount_one: '{{count}} field',
  fieldCount_other: '{{count, number}} fields',
  noCollections: 'No collections',
  noCollectionsDetail: 'Create a collection or a table in the Appwrite console, then refresh.',

  documentCount_one: '{{total}} document',
  documentCount_other: '{{total}} documents',
  matchCount_one: '{{total}} document matches',
  matchCount_other: '{{total}} documents match',
  noDocuments: 'No documents',
  noDocumentsDetail: 'This collection is empty. Refresh once something has written to it.',
  noMatches: 'Nothing matches',
  noMatchesDetail: 'Change a condition, or clear the filter.',
  clearFilter: 'Clear filter',

  filter: 'Filter',
  addCondition: 'Add condition',
  field: 'Field',
  operator: 'Operator',
  value: 'Value',
  apply: 'Apply',
  cancel: 'Cancel',
  remove: 'Remove',
  pro: 'Pro',
  listOf: '{{type}} list',
  straightened:
    'Curly quotes are read as straight ones. To keep them, put the text in "straight" quotes.',
  schemaFailed: 'Filters need this collection’s fields',
  lapsed: 'Your filter was cleared',
  lapsedDetail: 'It needed Pro, which has ended. All documents are shown.',
  understood: 'Got it',

  sort: 'Sort',
  sortedBy_asc: '{{field}} ↑',
  sortedBy_desc: '{{field}} ↓',
  asc: 'Ascending',
  desc: 'Descending',
  defaultOrder: 'Default order',
  defaultOrderDetail: 'As they were added',

  noFields: 'This document has no fields of its own.',
  systemFields: 'System fields',
});

export const typeName = defineStrings('fieldType', {
  string: 'Text',
  integer: 'Whole number',
  float: 'Number',
  boolean: 'True or false',
  datetime: 'Date and time',
  relationship: 'Related ID',
  other: 'Other',
});

export const valueHint = defineStrings('valueHint', {
  string: 'The text to look for',
  integer: 'A whole number, such as 42',
  float: 'A number, such as 9.99',
  boolean: 'true or false',
  datetime: 'Such as 2027-01-07 14:05 (UTC)',
  relationship: 'The related document’s ID',
  other: '',
});

export const operatorName = defineStrings('operator', {
  equal: 'Equal',
  notEqual: 'Not equal',
  lessThan: 'Less than',
  greaterThan: 'Greater than',
  contains: 'Contains',
  startsWith: 'Starts with',
  isNull: 'Is null',
  isNotNull: 'Is not null',
});

export const clauseText = defineStrings('clause', {
  equal: '{{field}} = {{text}}',
  notEqual: '{{field}} ≠ {{text}}',
  lessThan: '{{field}} < {{text}}',
  greaterThan: '{{field}} > {{text}}',
  contains: '{{field}} contains {{text}}',
  startsWith: '{{field}} starts with {{text}}',
  isNull: '{{field}} is null',
  isNotNull: '{{field}} is not null',
});

export const problemText = defineStrings('valueProblem', {
  empty: 'Enter a value.',
  tooLong: 'A value can have at most {{limit, number}} characters.',
  notNumber: 'This field holds numbers. Enter digits, such as 42.',
  notWhole: 'This field holds whole numbers, so a fraction matches nothing.',
  outOfRange: 'This number is too large for the field.',
  ambiguousSeparator: 'The separator could mark thousands or decimals. Write it as 1000 or 1.5.',
  notBoolean: 'Enter true or false.',
  notElement: 'This field takes only the values below.',
  notDate: 'Enter a date such as 2027-01-07, with a time such as 14:05 if you need one.',
  noSuchDate: 'The calendar has no such day.',
  ambiguousDayOrder: 'The day and month could be either way round. Put the year first: 2027-01-07.',
  needsTime: 'Not equal leaves out one exact time, not a day. Add the time, such as 14:05.',
});
