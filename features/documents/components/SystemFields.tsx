import type { StoredDocument } from '@midwatch/core';
import { Section } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { t } from '../strings';
import { useOutline } from '../useOutline';
import { JsonLine } from './JsonLine';

export function SystemFields({ document }: { document: StoredDocument }): ReactNode {
  const { lines, toggle } = useOutline({
    $createdAt: document.createdAt,
    $updatedAt: document.updatedAt,
    $permissions: document.permissions,
  });
  return (
    <Section title={t('systemFields')}>
      {lines.map((line) => (
        <JsonLine key={line.id} line={line} among={lines} onToggle={toggle} />
      ))}
    </Section>
  );
}
