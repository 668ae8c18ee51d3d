export { CrashedScreen, UnknownLinkScreen } from './screens/DeadEnds';
