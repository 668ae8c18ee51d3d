export { firstDraft, type LeftOutField, withFieldInDraft } from './bulkyFields';
export { type FieldEdit, reviewEdit } from './cautions';
export {
  alteredKeys,
  type Change,
  fieldsToRestore,
  keysRelinkedUnchecked,
  replacedData,
  storedEdits,
  targetName,
  type WriteTarget,
} from './change';
export { readDraft } from './draft';
export {
  confirmWrite,
  isRefusedWrite,
  isUnsettled,
  mayRefuseRepeat,
  withdrawWrite,
} from './ledger';
export { claimedLinks, type OwnedLink, withoutLinks } from './links';
export {
  type CountedReferrer,
  deleteLosses,
  type Loss,
  type Referrer,
  referrersTo,
} from './losses';
export {
  advanceSession,
  WRITE_SESSION_MS,
  type WriteBlock,
  writeBlockFor,
  type WriteSession,
} from './session';
export { settleWrites } from './settling';
export { fieldsToSend, hasChanged } from './values';
