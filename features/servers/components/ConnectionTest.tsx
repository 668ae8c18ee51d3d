import { type Schema, SCOPE_AREAS, type Server, type ServerForm } from '@midwatch/core';
import {
  type ConnectionReport,
  type ScopeFinding,
  testConnection,
  useRuntime,
} from '@midwatch/state';
import { Button, Icon, Row, Section, Text } from '@midwatch/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { shallow } from 'zustand/shallow';
import { describeFailure, FailureNotice } from '../../common';
import { t } from '../strings';

interface ConnectionTestProps {
  schema: Schema<ServerForm>;
  saved?: Server;
}

/** A report shows only while the form still holds the values that were tried. */
export function ConnectionTest({ schema, saved }: ConnectionTestProps): ReactNode {
  const runtime = useRuntime();
  const { trigger } = useFormContext<ServerForm>();
  // A connection can be tried before it has a name.
  const { data: values } = schema.safeParse({ ...useWatch<ServerForm>(), name: t('name') });
  const [latest, setLatest] = useState<{ tried: ServerForm; report?: ConnectionReport }>();
  const attempt = shallow(latest?.tried, values) ? latest : undefined;

  async function test(): Promise<void> {
    void trigger(['endpoint', 'projectId', 'key'], { shouldFocus: true });
    if (!values) return;
    setLatest({ tried: values });
    const report = await testConnection(runtime, values, saved);
    setLatest((current) => (current?.tried === values ? { tried: values, report } : current));
  }

  return (
    <>
      <Button
        label={t('testConnection')}
        look="quiet"
        busy={attempt && !attempt.report}
        onPress={test}
      />
      {attempt?.report && <Report report={attempt.report} />}
    </>
  );
}

function Report({ report }: { report: ConnectionReport }): ReactNode {
  if (!report.connected) return <FailureNotice failure={report.failure} />;
  return (
    <Section
      title={t('connected', { version: report.version, ms: Math.round(report.roundTripMs) })}
    >
      {SCOPE_AREAS.map((area) => (
        <ScopeRow key={area} title={t(area)} finding={report.scopes[area]} />
      ))}
      <Row title={t('writeScope')} subtitle={t('writeScopeWhy')}>
        <Text variant="caption">{t('notTested')}</Text>
      </Row>
    </Section>
  );
}

const FINDING_ICONS = { granted: CircleCheck, missing: CircleMinus, unknown: CircleQuestionMark };

function ScopeRow({ title, finding }: { title: string; finding: ScopeFinding }): ReactNode {
  const color = finding.state === 'granted' ? 'healthy' : 'secondary';
  return (
    <Row title={title} subtitle={adviceFor(finding)}>
      <Text variant="caption" color={color}>
        {t(finding.state)}
      </Text>
      <Icon glyph={FINDING_ICONS[finding.state]} color={color} />
    </Row>
  );
}

function adviceFor(finding: ScopeFinding): string | undefined {
  if (finding.state === 'granted') return undefined;
  if (finding.state === 'unknown') return describeFailure(finding.failure).title;
  return t('addScopes', { count: finding.scopes.length, scopes: finding.scopes.join(', ') });
}
