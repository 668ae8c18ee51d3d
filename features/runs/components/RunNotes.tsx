import { MINUTE, type RunNote, runNotes, type Server } from '@midwatch/core';
import { useCountReading } from '@midwatch/state';
import { formatDuration, Text, useNow } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { t } from '../strings';
import { amountValues } from '../words';

function describeNote(note: RunNote, now: number): string {
  if (note.kind === 'failedLastHour') return t('failedLastHour', amountValues(note.runs));
  return t('stuckNote', {
    ...amountValues(note.runs),
    age: formatDuration(now - note.oldestAt, 'long'),
  });
}

/** A line each for stuck runs and for runs that failed in the last hour. */
export function RunNotes({ server }: { server: Server }): ReactNode {
  const reading = useCountReading(server);
  const now = useNow(MINUTE / 4);
  if (reading.state !== 'read') return null;
  return runNotes(reading.counts, now).map((note) => (
    <Text key={note.kind} color="secondary">
      {describeNote(note, now)}
    </Text>
  ));
}
