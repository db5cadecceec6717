import { t } from '@/core/i18n/translate';
import type { BankLine } from '@/domain/ledger/records';
import type { Suggestion } from '@/domain/review/suggestions';
import type { ReviewActions } from '@/hooks/review/useReviewActions';

import type { CardAction } from './ReviewCard';

// A bank line's card and its sheet offer the same actions.

export function listSuggestionActions(suggestion: Suggestion, actions: ReviewActions): CardAction[] {
  return [
    {
      label: t('review.actions.confirm'),
      icon: 'checkmark',
      variant: 'filled',
      removesCard: true,
      onPress: () => actions.confirmSuggestions([suggestion]),
    },
    {
      label: t('review.actions.reject'),
      removesCard: true,
      onPress: () => actions.rejectSuggestion(suggestion),
    },
    {
      label: t('review.actions.link'),
      onPress: () => actions.openLink({ kind: 'line', id: suggestion.line.id }),
    },
  ];
}

export function createLinkAction(onPress: () => void, label = t('review.actions.link')): CardAction {
  return { label, icon: 'link-outline', variant: 'tinted', onPress };
}

export function listMatchedLineActions(
  line: BankLine,
  hasLeftover: boolean,
  actions: ReviewActions,
): CardAction[] {
  return [
    hasLeftover
      ? createLinkAction(
          () => actions.openLink({ kind: 'line', id: line.id }),
          t('review.actions.linkLeftover'),
        )
      : { label: t('review.actions.relink'), onPress: () => actions.relinkLine(line) },
    { label: t('review.actions.unlink'), removesCard: true, onPress: () => actions.unlinkLine(line) },
  ];
}

export function listUnmatchedLineActions(line: BankLine, actions: ReviewActions): CardAction[] {
  if (line.ignored) {
    return [
      {
        label: t('review.actions.restore'),
        icon: 'arrow-redo-outline',
        removesCard: true,
        onPress: () => actions.restoreLine(line),
      },
    ];
  }
  return [
    createLinkAction(() => actions.openLink({ kind: 'line', id: line.id })),
    { label: t('review.actions.ignore'), removesCard: true, onPress: () => actions.ignoreLines([line]) },
  ];
}
