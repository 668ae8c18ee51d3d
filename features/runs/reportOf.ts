import type { Run, RunOutput } from '@midwatch/core';
import { dotted } from '@midwatch/ui';
import { t } from './strings';
import { describeOutcome, describeRequest } from './words';

/** The text that Copy gives: which run it is, then its masked errors and logs. */
export function reportOf(run: Run, output: RunOutput, origin: string): string {
  const facts = [
    dotted(origin, run.id, new Date(run.createdAt).toISOString()),
    dotted(
      describeRequest(run),
      describeOutcome(run),
      run.deploymentId && t('deployment', { id: run.deploymentId }),
    ),
  ];
  const parts = (['errors', 'logs'] as const)
    .filter((part) => output[part] !== '')
    .map((part) => `${t(part)}\n${output[part]}`);
  return [facts.join('\n'), ...parts].join('\n\n');
}
