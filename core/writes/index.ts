export { type FieldEdit, reviewEdit } from './cautions';
export * from './change';
export * from './draft';
export * from './ledger';
export { claimedLinks, type OwnedLink, withoutLinks } from './links';
export * from './losses';
export * from './session';
export { fieldsToSend, hasChanged } from './values';
