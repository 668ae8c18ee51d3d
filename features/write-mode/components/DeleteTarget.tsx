import type { Server } from '@midwatch/core';
import type { DeletePreview } from '@midwatch/state';
import { Cell, Group, Text, useRoom, View } from '@midwatch/ui';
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
  const { cramped } = useRoom();
  const textAlign = cramped ? 'left' : 'right';
  return (
    <Cell
      flexDirection={cramped ? 'column' : 'row'}
      alignItems={cramped ? 'stretch' : 'baseline'}
      columnGap="md"
    >
      <Text color={cramped ? 'secondary' : 'text'}>{label}</Text>
      <View
        flex={cramped ? undefined : 1}
        flexDirection="row"
        flexWrap="wrap"
        justifyContent={cramped ? 'flex-start' : 'flex-end'}
        alignItems="baseline"
        columnGap="sm"
      >
        {name ? (
          <Text fontFamily={id ? 'regular' : 'semibold'} textAlign={textAlign} maxWidth="100%">
            {name}
          </Text>
        ) : null}
        {id ? (
          <Text
            variant="mono"
            color={name ? 'secondary' : 'text'}
            textAlign={textAlign}
            maxWidth="100%"
          >
            {id}
          </Text>
        ) : null}
      </View>
    </Cell>
  );
}
