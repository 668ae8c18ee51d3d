import type { Runtime } from '@midwatch/state';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { routeFiles } from './routeFiles';
import { Surroundings } from './Surroundings';

interface RootProps {
  runtime: Runtime;
  /** Drawn over the screens. */
  children?: ReactNode;
}

export function Root({ runtime, children }: RootProps): ReactNode {
  return (
    <Surroundings runtime={runtime}>
      <ExpoRoot context={routeFiles} />
      {children}
    </Surroundings>
  );
}
