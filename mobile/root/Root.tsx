import type { Runtime } from '@midwatch/state';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Surroundings } from './Surroundings';

const routes = require.context('../app');

interface RootProps {
  runtime: Runtime;
  /** Drawn over the screens. */
  children?: ReactNode;
}

export function Root({ runtime, children }: RootProps): ReactNode {
  return (
    <Surroundings runtime={runtime}>
      <ExpoRoot context={routes} />
      {children}
    </Surroundings>
  );
}
