import type { WriteOutcome } from '@midwatch/state';
import { Notice } from '@midwatch/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { describeFailure, FailureNotice } from '../../common';
import { outcomeAdvice, outcomeTitle } from '../strings';

/** Why a write did not happen, or may not have. */
export function OutcomeNotice({ outcome }: { outcome: WriteOutcome | null }): ReactNode {
  if (!outcome || outcome.kind === 'done' || outcome.kind === 'changed') return null;
  if (outcome.kind === 'failed') return <FailureNotice failure={outcome.failure} />;

  const reason = outcome.kind === 'blocked' ? outcome.block : outcome.kind;
  const cause = 'failure' in outcome ? describeFailure(outcome.failure).title : '';
  const values = { cause, ...(outcome.kind === 'owned' && outcome) };
  return (
    <Notice
      tone="degraded"
      icon={TriangleAlert}
      title={outcomeTitle(reason, values)}
      detail={outcomeAdvice(reason, values)}
    />
  );
}
