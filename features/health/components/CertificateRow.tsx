import {
  certificateCountdown,
  type Failure,
  findingOfFailure,
  MINUTE,
  type Server,
} from '@midwatch/core';
import { useSnapshot } from '@midwatch/state';
import { dotted, formatDateTime, Row, Text, useNow } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { describeFailure } from '../../common';
import { t } from '../strings';

const COUNTDOWN_COLORS = { valid: 'text', expiring: 'degraded', expired: 'down' } as const;

function whyNotChecked(failure: Failure): string {
  if (failure.kind !== 'refused') return t('because', { cause: describeFailure(failure).title });
  return t(failure.httpStatus === 400 ? 'certificateNeedsDomain' : 'certificateUnverified');
}

export function CertificateRow({ server }: { server: Server }): ReactNode {
  const snapshot = useSnapshot(server);
  const now = Math.max(useNow(MINUTE), snapshot.checkedAt ?? 0);
  const { certificate } = snapshot;
  const countdown = certificateCountdown(snapshot, now);
  const failure = snapshot.certificateCheck?.failure ?? undefined;

  if (!certificate || !countdown) {
    const notOnCloud = failure && findingOfFailure(failure, server.kind) === 'notOnCloud';
    return (
      <Row
        testID="certificate-row"
        title={t('certificate')}
        subtitle={failure && !notOnCloud ? whyNotChecked(failure) : undefined}
      >
        <Text variant="caption">{t(notOnCloud ? 'notOnCloud' : 'notChecked')}</Text>
      </Row>
    );
  }

  const { domain, issuer, expiresAt } = certificate;
  const end = t(expiresAt > now ? 'expires' : 'ended', { time: formatDateTime(expiresAt) });
  const lines = [
    dotted(issuer, end),
    failure && t('lastKnownCertificate', { why: whyNotChecked(failure) }),
  ];
  return (
    <Row testID="certificate-row" title={domain} subtitle={lines.filter(Boolean).join('\n')}>
      <Text variant="value" color={COUNTDOWN_COLORS[countdown.state]}>
        {countdown.state === 'expired'
          ? t('expired')
          : t('daysLeft', { count: countdown.daysLeft })}
      </Text>
    </Row>
  );
}
