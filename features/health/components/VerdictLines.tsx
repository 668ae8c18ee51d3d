import { type Reason, type Server, statusOfReason } from '@midwatch/core';
import { useVerdict } from '@midwatch/state';
import { Text, View } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { QueueLines } from '../../queues';
import { RunNotes } from '../../runs';
import { describeReason } from '../describeReason';

interface VerdictLinesProps {
  server: Server;
  /** Adds what to do under each reason. */
  withAdvice?: boolean;
}

/** Why a server has its status, worst first, and then its notes. Nothing in it can be pressed. */
export function VerdictLines({ server, withAdvice }: VerdictLinesProps): ReactNode {
  const { reasons, unconfirmed } = useVerdict(server);

  function line(reason: Reason): ReactNode {
    if (reason.type === 'backlog') return null;
    const { title, detail } = describeReason(reason);
    const quiet = unconfirmed || statusOfReason(reason) === 'healthy';
    // A refusal has one sentence for many causes, so it never goes without its own.
    const explained = withAdvice || reason.type === 'noAccess';
    return (
      <View key={title}>
        <Text color={quiet ? 'secondary' : 'text'}>{title}</Text>
        {explained && detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    );
  }

  return (
    <>
      {reasons.filter((reason) => statusOfReason(reason) === 'down').map(line)}
      <QueueLines server={server} only="backlogs" />
      {reasons.filter((reason) => statusOfReason(reason) !== 'down').map(line)}
      <QueueLines server={server} only="notes" />
      <RunNotes server={server} />
    </>
  );
}
