import type { ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import type { RunPreview } from '@/domain/review/runPreview';
import { formatCount } from '@/domain/text';

import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** Opens the period's results without a run, and says how far its review has come. */
export function ResultsLink({ preview, onPress }: { preview: RunPreview; onPress: () => void }): ReactNode {
  const { lineCount, matchedLineCount, suggestionCount } = preview;
  return (
    <RowGroup>
      <ListRow
        title={t('review.results.title')}
        subtitle={
          suggestionCount > 0
            ? t('home.suggestions.title', { count: suggestionCount })
            : t('review.reconcile.matchedShare', {
                matchedCount: formatCount(matchedLineCount),
                count: lineCount,
              })
        }
        leading={
          suggestionCount > 0 ? (
            <IconTile icon="sparkles-outline" tone="warning" />
          ) : (
            <IconTile icon="list-outline" />
          )
        }
        hasChevron
        onPress={onPress}
      />
    </RowGroup>
  );
}
