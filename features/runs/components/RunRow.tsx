import type { Run } from '@midwatch/core';
import { dotted, formatAgo, Row } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { describeOutcome } from '../words';

interface RunRowProps {
  run: Run;
  title: string;
  titleVariant?: 'mono';
  now: number;
  onPress: () => void;
  children?: ReactNode;
}

export function RunRow({ run, now, ...row }: RunRowProps): ReactNode {
  return (
    <Row
      {...row}
      testID="run-row"
      lines={2}
      subtitle={dotted(formatAgo(run.createdAt, now), describeOutcome(run))}
    />
  );
}
