export * from './actions';
export type { WriteOutcome } from './attempt';
export { changesOf, useChanges } from './changes';
export * from './previews';
export { settleChanges } from './reading';
export { turnWriteModeOff, turnWriteModeOn, useWriteMode, useWriteSecondsLeft } from './writeMode';
