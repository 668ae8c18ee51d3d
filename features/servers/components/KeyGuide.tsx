import { SCOPE_AREAS, type ScopeArea } from '@midwatch/core';
import { Button, Cell, Section, Sheet, Text, TextButton, View } from '@midwatch/ui';
import { type ReactNode, useState } from 'react';
import { t } from '../strings';

const READ_SCOPES: Record<ScopeArea, string> = {
  health: 'health.read',
  functions: 'functions.read, execution.read',
  databases: 'databases.read, collections.read, documents.read',
  storage: 'buckets.read, files.read',
  users: 'users.read',
};

export function KeyGuide(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <View paddingHorizontal="xs" alignItems="flex-start" marginTop={-4}>
      <Text variant="caption">{t('keyStays')}</Text>
      <View marginVertical={-10}>
        <TextButton small label={t('whichScopes')} onPress={() => setOpen(true)} />
      </View>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('guideTitle')}>
        <Text color="secondary">{t('guideSteps')}</Text>
        <Section footer={t('guideWrite')}>
          {SCOPE_AREAS.map((area) => (
            <Cell key={area} gap={2} paddingVertical="sm">
              <Text variant="caption">{t(area)}</Text>
              <Text variant="mono">{READ_SCOPES[area]}</Text>
            </Cell>
          ))}
        </Section>
        <Button label={t('done')} look="quiet" onPress={() => setOpen(false)} />
      </Sheet>
    </View>
  );
}
