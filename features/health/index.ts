export { CheckedLine } from './components/CheckedLine';
export { ServerStatusBadge, toneOfVerdict } from './components/StatusBadge';
export { VerdictLines } from './components/VerdictLines';
export { VerdictLinks } from './components/VerdictLinks';
export { HealthScreen } from './screens/HealthScreen';
