export { FailedRunsLink } from './components/FailedRunsLink';
export { FleetFailedRuns } from './components/FleetFailedRuns';
export { RunNotes } from './components/RunNotes';
export { useFleetFailedRunCount } from './hooks/useFleetFailedRunCount';
export { FailedRunsScreen } from './screens/FailedRunsScreen';
export { FunctionsScreen } from './screens/FunctionsScreen';
export { RunScreen } from './screens/RunScreen';
export { WaitingRunsScreen } from './screens/WaitingRunsScreen';
