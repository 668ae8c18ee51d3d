import { cleanText } from '@midwatch/core';
import { serverKey } from '@midwatch/state';
import { EmptyState, Group, SearchField } from '@midwatch/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { ServerList, usePages, useRouteServer } from '../../common';
import { UserRow } from '../components/UserRow';
import { t } from '../strings';
import { useSettled } from '../useSettled';

/** Servers refuse a longer search. */
const MAX_SEARCH_LENGTH = 256;

export function UsersScreen(): ReactNode {
  const server = useRouteServer();
  const [typed, setTyped] = useState('');
  const search = useSettled(cleanText(typed));
  const pages = usePages(serverKey(server.id, 'users', search), (client, options) =>
    client.listUsers({ ...options, search }),
  );
  return (
    <ServerList
      title={t('title')}
      pages={pages}
      describeTotal={(total) => t('userCount', total)}
      header={
        <Group>
          <SearchField
            label={t('search')}
            value={typed}
            maxLength={MAX_SEARCH_LENGTH}
            onChangeText={setTyped}
          />
        </Group>
      }
      renderRow={(user) => <UserRow user={user} />}
      empty={
        search ? (
          <EmptyState icon={SearchX} title={t('noMatches')} detail={t('noMatchesDetail')} />
        ) : (
          <EmptyState icon={Users} title={t('noUsers')} detail={t('noUsersDetail')} />
        )
      }
    />
  );
}
