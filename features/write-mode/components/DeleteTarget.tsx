import type { Server } from '@midwatch/core';
import type { DeletePreview } from '@midwatch/state';
import { Cell, Group, Text, View } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { t } from '../strings';
import { FieldPreview } from './FieldPreview';

export function DeleteTarget(props: { server: Server; preview: DeletePreview }): ReactNode {
  const { target, document, databaseName } = props.preview;
  const { databaseId, collectionId, documentId } = target.path;
  return (
    <Group>
      <Part label={t('server')} name={props.server.name} />
      <Part label={t('database')} name={databaseName} id={databaseId} />
      <Part label={t('collection')} name={target.collection.name} id={collectionId} />
      <Part label={t('documentId')} id={documentId} />
      <FieldPreview data={document.data} />
    </Group>
  );
}

/** Long names and IDs wrap, since a cut one could be another target's. */
function Part({ label, name, id }: { label: string; name?: string; id?: string }): ReactNode {
  return (
    <Cell flexDirection="row" alignItems="baseline" gap="md">
      <Text>{label}</Text>
      <View
        flex={1}
        flexDirection="row"
        flexWrap="wrap"
        justifyContent="flex-end"
        alignItems="baseline"
        columnGap="sm"
      >
        {name ? (
          <Text fontFamily={id ? 'regular' : 'semibold'} textAlign="right" maxWidth="100%">
            {name}
          </Text>
        ) : null}
        {id ? (
          <Text
            variant="mono"
            color={name ? 'secondary' : 'text'}
            textAlign="right"
            maxWidth="100%"
          >
            {id}
          </Text>
        ) : null}
      </View>
    </Cell>
  );
}
