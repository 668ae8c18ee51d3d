export { DiscardGuard } from './components/DiscardGuard';
export { FailureNotice, FailureState } from './components/FailureViews';
export { QueryPlaceholder, StaleNotice } from './components/QueryStates';
export { ServerList } from './components/ServerList';
export { describeFailure, isMendedByEditing } from './describeFailure';
export { formatTotal } from './formatTotal';
export { goBack, goHome, routes, useRouteParam } from './routes';
export { RouteServerContext, useRouteServer } from './routeServer';
export { usePages } from './usePages';
