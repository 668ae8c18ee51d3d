import type { Server, ServerStatus, Verdict } from '@midwatch/core';
import { useVerdict } from '@midwatch/state';
import { Badge, type Glyph, type Tone } from '@midwatch/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { t } from '../strings';

export const STATUS_ICONS: Record<ServerStatus, Glyph> = {
  healthy: CircleCheck,
  degraded: TriangleAlert,
  down: CircleX,
  unknown: CircleQuestionMark,
};

export function toneOfVerdict({ status, unconfirmed }: Verdict): Tone {
  return unconfirmed || status === 'unknown' ? 'secondary' : status;
}

export function ServerStatusBadge({
  server,
  testID,
}: {
  server: Server;
  testID?: string;
}): ReactNode {
  const verdict = useVerdict(server);
  return (
    <Badge
      label={t(verdict.status)}
      tone={toneOfVerdict(verdict)}
      icon={STATUS_ICONS[verdict.status]}
      testID={testID}
    />
  );
}
