import { queueCommands, type QueueReport, QUEUES } from '@midwatch/core';
import { ActionRow, Cell, copyText, Icon, Section, Text, Touchable, View } from '@midwatch/ui';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { t } from '../strings';
import { adviceText, summaryText } from '../words';

interface CommandRowProps {
  purpose: string;
  command: string;
  label: string;
  warning?: string;
}

function CommandRow({ purpose, command, label, warning }: CommandRowProps): ReactNode {
  return (
    <Touchable
      feedback="highlight"
      aria-label={label}
      accessibilityHint={warning}
      onPress={() => void copyText(command)}
    >
      <Cell flexDirection="row" alignItems="center" gap="md" paddingVertical={10}>
        <View flex={1} gap={2}>
          <Text variant="caption">{purpose}</Text>
          <Text variant="mono">{command}</Text>
          {warning && (
            <Text variant="caption" color="degraded">
              {warning}
            </Text>
          )}
        </View>
        <Icon glyph={Copy} color="accent" />
      </Cell>
    </Touchable>
  );
}

interface WhatToCheckProps {
  serverName: string;
  report: QueueReport;
  isMain: boolean;
  now: number;
}

export function WhatToCheck({ serverName, report, isMain, now }: WhatToCheckProps): ReactNode {
  const { logs, restart, retry } = queueCommands(report.name, isMain);
  const footer = [
    t('commandsFooter'),
    isMain && t('separateWorkers', { worker: QUEUES[report.name].worker }),
  ];

  return (
    <Section title={t('whatToCheck')} footer={footer.filter(Boolean).join(' ')}>
      <Cell>
        <Text>{adviceText(report, now)}</Text>
      </Cell>
      <CommandRow purpose={t('logs')} label={t('copyLogs')} command={logs} />
      <CommandRow purpose={t('restart')} label={t('copyRestart')} command={restart} />
      <CommandRow
        purpose={t('retry')}
        label={t('copyRetry')}
        command={retry}
        warning={t('retryWarning')}
      />
      <ActionRow
        title={t('copySummary')}
        trailingIcon={Copy}
        onPress={() => void copyText(summaryText(serverName, report, now))}
      />
    </Section>
  );
}
