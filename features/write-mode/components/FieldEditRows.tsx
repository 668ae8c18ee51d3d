import type { FieldEdit } from '@midwatch/core';
import { Cell, type ColorName, Icon, Text, View } from '@midwatch/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { excerpt } from '../excerpt';
import { cautionWords, t } from '../strings';

/** Rows of a Group: each field's old and new value, and what to know before writing it. */
export function FieldEditRows({ edits }: { edits: FieldEdit[] }): ReactNode {
  return edits.map(({ key, before, after, defaultValue, cautions }) => (
    <Cell key={key} gap={2}>
      <Text fontFamily="semibold">{key}</Text>
      <ValueLine
        label={t('old')}
        color="secondary"
        text={before === undefined ? t('absent') : excerpt(before, after)}
      />
      <ValueLine label={t('new')} color="text" text={excerpt(after, before)} />
      {cautions.map((caution) => (
        <View key={caution} flexDirection="row" gap={6} paddingTop="xs">
          <Icon glyph={TriangleAlert} color="degraded" size={16} />
          <Text variant="caption" color="degraded" flex={1}>
            {cautionWords(caution, { fallback: excerpt(defaultValue) })}
          </Text>
        </View>
      ))}
    </Cell>
  ));
}

function ValueLine(props: { label: string; text: string; color: ColorName }): ReactNode {
  return (
    <View flexDirection="row" alignItems="baseline" gap="sm">
      <Text variant="caption" minWidth={30}>
        {props.label}
      </Text>
      <Text variant="mono" color={props.color} flex={1}>
        {props.text}
      </Text>
    </View>
  );
}
