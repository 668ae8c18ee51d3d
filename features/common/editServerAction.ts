import type { Action } from '@midwatch/ui';
import { router } from 'expo-router';
import { routes } from './routes';
import { t } from './strings';

export function editServerAction(serverId: string): Action {
  return { label: t('editServer'), onPress: () => router.navigate(routes.editServer(serverId)) };
}
