import { Surroundings } from '@midwatch/mobile/root/Surroundings';
import { renderRouter } from 'expo-router/testing-library';

/** Draws the real routes on `runtime`, under fake timers. */
export function renderApp(runtime, initialUrl = '/') {
  return renderRouter('./mobile/app', {
    initialUrl,
    wrapper: ({ children }) => <Surroundings runtime={runtime}>{children}</Surroundings>,
  });
}
