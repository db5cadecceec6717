import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { LinkCandidateRow } from '@/components/review/LinkCandidateRow';
import { LinkEmptyState } from '@/components/review/LinkEmptyState';
import { LinkFooter } from '@/components/review/LinkFooter';
import { LinkSourceCard } from '@/components/review/LinkSourceCard';
import { Spinner } from '@/components/review/Spinner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LIST_PROPS, Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { t } from '@/core/i18n/translate';
import type { RootStackParamList } from '@/core/routes';
import { prepareLinkChoices } from '@/domain/review/linkCandidates';
import { useManualLink } from '@/hooks/review/useManualLink';
import { usePreparation, type Preparation } from '@/hooks/review/usePreparation';

type LinkScreenProps = NativeStackScreenProps<RootStackParamList, 'Link'>;

function ManualLink({ navigation, route }: LinkScreenProps): ReactNode {
  const {
    sourceItem,
    sourceName,
    candidates,
    selectedIds,
    preview,
    query,
    setQuery,
    toggleCandidate,
    submitLink,
  } = useManualLink(route.params);

  if (!sourceItem) {
    return (
      <Screen title={t('review.link.title')}>
        <EmptyState icon="checkmark-done-outline" tone="success" title={t('review.link.nothingOpen')}>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  const isSearching = query.trim() !== '';
  const hasCandidates = candidates.length > 0 || isSearching;
  return (
    <Screen
      title={t('review.link.title')}
      subtitle={sourceName}
      hasList
      toolbar={
        hasCandidates && (
          <SearchField placeholder={t('review.searchPlaceholder')} value={query} onChangeText={setQuery} />
        )
      }
      footer={
        hasCandidates && (
          <LinkFooter preview={preview} selectedCount={selectedIds.length} onSubmit={submitLink} />
        )
      }
    >
      <FlatList
        {...LIST_PROPS}
        data={candidates}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item, index }) => (
          <LinkCandidateRow
            item={item}
            sourceId={route.params.id}
            isSelected={selectedIds.includes(item.record.id)}
            isUnused={preview.unusedIds.includes(item.record.id)}
            isFirst={index === 0}
            isLast={index === candidates.length - 1}
            onToggle={toggleCandidate}
          />
        )}
        // While searching, the rows need the room that the keyboard leaves.
        ListHeaderComponent={isSearching ? null : <LinkSourceCard item={sourceItem} />}
        ListEmptyComponent={
          <LinkEmptyState
            sourceKind={sourceItem.kind}
            isSearching={isSearching}
            onClearSearch={() => setQuery('')}
          />
        }
      />
    </Screen>
  );
}

export function LinkScreen(props: LinkScreenProps): ReactNode {
  const source = props.route.params;
  const isPrepared = usePreparation(
    useCallback<Preparation>((ledger, context) => prepareLinkChoices(ledger, source, context), [source]),
  );
  return isPrepared ? (
    <ManualLink {...props} />
  ) : (
    <Screen title={t('review.link.title')}>
      <Spinner />
    </Screen>
  );
}
