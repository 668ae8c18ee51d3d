import type { Failure, FailureKind } from '@midwatch/core';
import { EmptyState, Notice, TextButton } from '@midwatch/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useContext } from 'react';
import { describeFailure, isMendedByEditing } from '../describeFailure';
import { editServerAction } from '../editServerAction';
import { RouteServerContext } from '../routeServer';
import { t } from '../strings';

interface FailureProps {
  failure: Failure;
  onRetry?: () => void;
}

/** Asking again would end the same way. */
const FINAL: readonly FailureKind[] = ['unsafeId', 'tooLarge'];

/** In place of content that could not be loaded. */
export function FailureState({ failure, onRetry }: FailureProps): ReactNode {
  const server = useContext(RouteServerContext);
  const retry = FINAL.includes(failure.kind) ? undefined : onRetry;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="down"
      {...describeFailure(failure)}
      action={retry && { label: t('tryAgain'), onPress: retry }}
    >
      {server && isMendedByEditing(failure) && <TextButton {...editServerAction(server.id)} />}
    </EmptyState>
  );
}

/** Beside content that stays. `title` says what failed; without it the cause is the title. */
export function FailureNotice({
  failure,
  onRetry,
  title,
}: FailureProps & { title?: string }): ReactNode {
  const words = describeFailure(failure);
  return (
    <Notice
      icon={CircleAlert}
      tone="down"
      title={title ?? words.title}
      detail={title ? `${words.title}. ${words.detail}` : words.detail}
      action={onRetry && { label: t('tryAgain'), onPress: onRetry }}
    />
  );
}
