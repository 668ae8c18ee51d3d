export { CheckedLine } from './components/CheckedLine';
export { OfflineNotice } from './components/OfflineNotice';
export { ServerStatusBadge, toneOfVerdict } from './components/StatusBadge';
export { EditServerRow, VerdictLines } from './components/VerdictLines';
export { HealthScreen } from './screens/HealthScreen';
