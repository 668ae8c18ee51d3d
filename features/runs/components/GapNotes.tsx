import type { RunGap } from '@midwatch/state';
import { Footnote } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { describeFailure } from '../../common';
import { t } from '../strings';

function nameOf({ server, fn }: RunGap, inFleet?: boolean): string {
  if (!fn) return server.name;
  return inFleet ? t('onServer', { name: fn.name, server: server.name }) : fn.name;
}

function reasonOf({ reason }: RunGap): string {
  if (typeof reason === 'string') return t(`gap_${reason}`);
  const { title, detail } = describeFailure(reason);
  return `${title}. ${detail}`;
}

/** Names all that a view leaves out, with a line for each reason. */
export function GapNotes({
  gaps,
  inFleet,
}: {
  gaps: readonly RunGap[];
  inFleet?: boolean;
}): ReactNode {
  const namesByReason = new Map<string, string[]>();
  for (const gap of gaps) {
    const reason = reasonOf(gap);
    const names = namesByReason.get(reason) ?? [];
    names.push(nameOf(gap, inFleet));
    namesByReason.set(reason, names);
  }
  return [...namesByReason].map(([reason, names]) => (
    <Footnote
      key={reason}
      text={t('notIncluded', { names: names.join(', '), count: names.length, reason })}
    />
  ));
}
