import { findServer, useRuntime } from '@midwatch/state';
import { type ReactNode, useEffect, useState } from 'react';
import { goHome, useRouteParam } from '../../common';
import { ServerFormScreen } from './ServerFormScreen';

export function EditServerScreen(): ReactNode {
  const runtime = useRuntime();
  const serverId = useRouteParam('serverId');
  // Read once: saving or deleting replaces the record while the form is still sliding away.
  const [saved] = useState(() => findServer(runtime, serverId));
  useEffect(() => {
    if (!saved) goHome();
  }, [saved]);
  return saved && <ServerFormScreen saved={saved} />;
}
