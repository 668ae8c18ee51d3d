import { useChanges } from '@midwatch/state';
import { router, usePathname } from 'expo-router';
import { routes } from '../common';

/** Opens the server's Changes. Null while there are none, or they are already on screen. */
export function useOpenChanges(serverId: string): (() => void) | null {
  const hasChanges = useChanges(serverId).length > 0;
  const isOpen = usePathname().endsWith('/changes');
  return hasChanges && !isOpen ? () => router.navigate(routes.changes(serverId)) : null;
}
