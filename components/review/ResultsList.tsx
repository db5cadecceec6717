import { useCallback, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Results } from '@/domain/review/results';

import { LIST_PROPS } from '../ui/Screen';
import { MatchedCard } from './MatchedCard';
import type { ReviewHandlers } from './reviewHandlers';
import { SuggestionCard } from './SuggestionCard';
import { UnmatchedLineCard, UnmatchedSaleCard } from './UnmatchedCards';

type ResultsRow = Results[keyof Results][number];

/** Cards are about three times as tall as the rows that `LIST_PROPS` assumes. */
const CARD_BATCH_SIZE = 4;

function getRowKey(row: ResultsRow): string {
  return 'line' in row ? row.line.id : row.id;
}

interface ResultsListProps extends ReviewHandlers {
  results: Results;
  listName: keyof Results;
  header: ReactElement;
  emptyState: ReactElement;
}

export function ResultsList({
  results,
  listName,
  header,
  emptyState,
  actions,
  showSheet,
}: ResultsListProps): ReactNode {
  const renderRow = useCallback(
    ({ item }: { item: ResultsRow }) => {
      const handlers = { actions, showSheet };
      if ('line' in item) return <SuggestionCard suggestion={item} {...handlers} />;
      if ('customerId' in item) return <UnmatchedSaleCard sale={item} {...handlers} />;
      const isMatched = listName === 'matched' || listName === 'leftoverLines';
      return isMatched ? (
        <MatchedCard line={item} {...handlers} />
      ) : (
        <UnmatchedLineCard line={item} {...handlers} />
      );
    },
    [actions, listName, showSheet],
  );
  return (
    <FlatList<ResultsRow>
      {...LIST_PROPS}
      key={listName}
      contentContainerStyle={[LIST_PROPS.contentContainerStyle, styles.content]}
      initialNumToRender={CARD_BATCH_SIZE}
      maxToRenderPerBatch={CARD_BATCH_SIZE}
      data={results[listName]}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

// Lets the last card's buttons scroll clear of the undo toast.
const styles = StyleSheet.create({ content: { paddingBottom: 136 } });
