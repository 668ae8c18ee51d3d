export { ProSettings } from './components/ProSettings';
export { UpgradeScreen } from './screens/UpgradeScreen';
export { useTierCheck } from './useTierCheck';
