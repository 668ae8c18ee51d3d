import { lineHolding, type Run, type RunOutput } from '@midwatch/core';
import {
  ActionRow,
  Cell,
  Group,
  GroupSlice,
  Icon,
  Row,
  SectionTitle,
  Text,
  useContentPadding,
  View,
} from '@midwatch/ui';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useLogSearch } from '../hooks/useLogSearch';
import { type OutputItem, useOutputItems } from '../hooks/useOutputItems';
import { t } from '../strings';
import { FindField } from './FindField';
import { LogRow } from './LogRow';

interface OutputViewProps {
  run: Run;
  output: RunOutput;
  header: ReactElement;
}

function keyOf(item: OutputItem): string {
  if (item.kind === 'text') return `${item.part} ${item.row.start}`;
  return item.kind === 'title' ? item.part : item.kind;
}

/** A run's errors and logs, of which only the rows in view are drawn. */
export function OutputView({ run, output, header }: OutputViewProps): ReactNode {
  const list = useRef<FlashListRef<OutputItem>>(null);
  const [unfolded, setUnfolded] = useState(false);
  const search = useLogSearch(output);
  const { matches, current, currentPart } = search;
  const causeLine = useMemo(
    () => lineHolding(output.errors, run.headline),
    [output.errors, run.headline],
  );
  const { items, pinsFind } = useOutputItems(
    output,
    causeLine?.start ?? 0,
    unfolded || matches.errors.length > 0,
  );

  useEffect(() => {
    if (!current || !pinsFind) return;
    const index = items.findIndex(
      (item) => item.kind === 'text' && item.part === currentPart && item.row.end > current.start,
    );
    void list.current?.scrollToIndex({ index, animated: false });
  }, [current, currentPart, items, pinsFind]);

  function renderCell(item: OutputItem): ReactNode {
    switch (item.kind) {
      case 'text':
        return (
          <Cell
            borderTopWidth={item.first ? 1 : 0}
            paddingTop={item.first ? 'md' : 0}
            paddingBottom={item.last ? 'md' : 0}
          >
            <LogRow
              text={output[item.part]}
              row={item.row}
              stressed={item.part === 'errors' ? causeLine : null}
              matches={matches[item.part]}
              currentMatch={current}
            />
          </Cell>
        );
      case 'unfold':
        return (
          <ActionRow
            title={t('showAllErrors', { count: output.errors.length })}
            onPress={() => setUnfolded(true)}
          />
        );
      case 'find':
        return <FindField search={search} />;
      default:
        return <Row title={t('noLogs')} titleColor="secondary" />;
    }
  }

  function renderItem({ item, index }: ListRenderItemInfo<OutputItem>): ReactElement {
    if (item.kind === 'title')
      return (
        <PartTitle part={item.part} secretCount={item.part === 'logs' ? run.secretCount : 0} />
      );
    const isEdge = (at: number): boolean => (items[at]?.kind ?? 'title') === 'title';
    return (
      <GroupSlice first={isEdge(index - 1)} last={isEdge(index + 1)}>
        {renderCell(item)}
      </GroupSlice>
    );
  }

  return (
    <>
      {pinsFind && (
        <View paddingHorizontal="lg" paddingBottom="sm">
          <Group>
            <FindField search={search} />
          </Group>
        </View>
      )}
      <FlashList
        ref={list}
        testID="run-output"
        tabIndex={0}
        data={items}
        keyExtractor={keyOf}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentPadding()}
      />
    </>
  );
}

function PartTitle({
  part,
  secretCount,
}: {
  part: keyof RunOutput;
  secretCount: number;
}): ReactNode {
  return (
    <View paddingTop="sm">
      <SectionTitle title={t(part)}>
        {secretCount > 0 && (
          <>
            <Icon glyph={EyeOff} size={14} />
            <Text variant="label">{t('secretsMasked', { count: secretCount })}</Text>
          </>
        )}
      </SectionTitle>
    </View>
  );
}
