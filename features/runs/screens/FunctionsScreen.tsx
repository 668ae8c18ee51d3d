import { useFunctions } from '@midwatch/state';
import { EmptyState, PagedList, Screen, ScreenTitle } from '@midwatch/ui';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import {
  FailureNotice,
  QueryPlaceholder,
  RefreshButton,
  StaleNotice,
  useRouteServer,
} from '../../common';
import { FunctionRow } from '../components/FunctionRow';
import { t } from '../strings';

export function FunctionsScreen(): ReactNode {
  const functions = useFunctions(useRouteServer());
  const { items, error, refetch } = functions;
  const worst = items?.find(({ tally }) => tally);
  return (
    <Screen>
      <PagedList
        // A new worst function starts the list again, at its top and in reading order.
        key={worst?.fn.id}
        items={items ?? []}
        keyOf={({ fn }) => fn.id}
        renderRow={(listed) => <FunctionRow {...listed} />}
        onRefresh={refetch}
        header={
          <>
            <ScreenTitle
              title={t('functions')}
              subtitle={items?.length ? t('functionsSubtitle', { count: items.length }) : undefined}
            >
              <RefreshButton busy={functions.isFetching} onPress={functions.refetch} />
            </ScreenTitle>
            {items &&
              (error && !worst ? (
                <FailureNotice title={t('runsUnread')} failure={error.failure} onRetry={refetch} />
              ) : (
                <StaleNotice query={functions} />
              ))}
          </>
        }
        footer={
          items ? (
            items.length === 0 && (
              <EmptyState icon={Zap} title={t('noFunctions')} detail={t('noFunctionsDetail')} />
            )
          ) : (
            <QueryPlaceholder query={functions} />
          )
        }
      />
    </Screen>
  );
}
