import { type MaskedText, splitAtMatches, type TextSpan } from '@midwatch/core';
import { Text } from '@midwatch/ui';
import type { ReactNode } from 'react';

interface LogRowProps {
  text: MaskedText;
  row: TextSpan;
  /** The line that names the cause. */
  stressed: TextSpan | null;
  matches: readonly TextSpan[];
  currentMatch: TextSpan | undefined;
}

/** One stretch of a log. It takes nothing but masked text. */
export function LogRow({ text, row, stressed, matches, currentMatch }: LogRowProps): ReactNode {
  const withMatches = (span: TextSpan): ReactNode =>
    splitAtMatches(span, matches).map(({ start, end, match }) =>
      match ? (
        <Text
          key={start}
          variant="mono"
          testID={match === currentMatch ? 'current-match' : undefined}
          color={match === currentMatch ? 'onSolid' : 'degraded'}
          backgroundColor={match === currentMatch ? 'degraded' : 'degradedTint'}
        >
          {text.slice(start, end)}
        </Text>
      ) : (
        text.slice(start, end)
      ),
    );
  return (
    <Text variant="mono" userSelect="text" testID="log-row">
      {splitAtMatches(row, stressed ? [stressed] : []).map((piece, at) => (
        <Text key={at} variant="mono" color={piece.match ? 'down' : 'text'}>
          {withMatches(piece)}
        </Text>
      ))}
    </Text>
  );
}
