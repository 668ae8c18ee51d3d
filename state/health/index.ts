export { BACKGROUND_CHECK, isChecking } from './background';
export { onServerNews, onVerdictsAgeing } from './cache';
export * from './polling';
export { sampleQueues } from './queueChecks';
export { measureDrift } from './slowChecks';
export { snapshotOf, useSnapshot } from './snapshots';
export * from './verdicts';
