import { memo, useCallback, type ReactNode } from 'react';

import { joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { Tone } from '@/core/theme/tokens';
import type { Ledger } from '@/domain/ledger/ledger';
import type { MatchReason } from '@/domain/matching/reasons';
import { isSuggestedElsewhere, type LinkItem } from '@/domain/review/linkCandidates';
import { usePartyName } from '@/hooks/review/usePartyNames';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { RowGroupItem } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { ListRow } from '../ui/ListRow';
import { TagRow } from './ReasonTags';
import { formatRecordCaption, formatRecordLabel } from './recordTexts';

/** The reasons that set a candidate apart. The others would appear on nearly every row. */
const EVIDENCE_REASONS: readonly MatchReason[] = [
  'same_name',
  'similar_name',
  'latin_spelling',
  'known_payer',
  'same_phone',
  'same_given_name',
  'same_family',
  'same_amount',
];

interface LinkCandidateRowProps {
  item: LinkItem;
  sourceId: string;
  isSelected: boolean;
  /** Selected, but the amounts do not reach it. */
  isUnused: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (id: string) => void;
}

export const LinkCandidateRow = memo(function LinkCandidateRow({
  item,
  sourceId,
  isSelected,
  isUnused,
  onToggle,
  ...position
}: LinkCandidateRowProps): ReactNode {
  const { kind, record, openAmount, reasons } = item;
  const today = useToday();
  const name = usePartyName(record);
  const hasOtherSuggestion = useLedgerSelector(
    useCallback((ledger: Ledger) => isSuggestedElsewhere(ledger, item, sourceId), [item, sourceId]),
  );
  const caption = formatRecordCaption(record, today);
  const tags: { label: string; tone?: Tone }[] = reasons
    .filter((reason) => EVIDENCE_REASONS.includes(reason))
    .map((reason) => ({ label: t(`review.reasons.${reason}`) }));
  if (hasOtherSuggestion) tags.push({ label: t(`review.link.suggestedElsewhere.${kind}`), tone: 'warning' });
  if (isUnused) tags.push({ label: t('review.link.unused'), tone: 'danger' });

  return (
    <RowGroupItem {...position}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        aria-label={formatRecordLabel(
          kind,
          name,
          openAmount,
          joinCaption(caption, ...tags.map(({ label }) => label)),
        )}
        title={name}
        subtitle={
          <>
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {caption}
            </AppText>
            {tags.length > 0 && (
              <TagRow>
                {tags.map((tag) => (
                  <Badge key={tag.label} {...tag} />
                ))}
              </TagRow>
            )}
          </>
        }
        leading={<Checkbox isChecked={isSelected} />}
        trailing={<AmountText amount={openAmount} color={kind === 'line' ? 'success' : 'text'} />}
        onPress={() => onToggle(record.id)}
      />
    </RowGroupItem>
  );
});
