import { memo, type ReactNode } from 'react';

import { t } from '@/core/i18n/translate';
import type { MatchReason } from '@/domain/matching/reasons';
import type { LinkItem } from '@/domain/review/linkCandidates';
import { usePartyName } from '@/hooks/review/usePartyNames';
import { useToday } from '@/hooks/useToday';

import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { RowGroupItem } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { ListRow } from '../ui/ListRow';
import { formatRecordCaption, formatRecordLabel } from './PartyRows';
import { TagRow } from './ReasonTags';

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
  isSelected: boolean;
  /** Selected, but the amounts do not reach it. */
  isUnused: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (id: string) => void;
}

export const LinkCandidateRow = memo(function LinkCandidateRow({
  item: { record, openAmount, reasons, kind },
  isSelected,
  isUnused,
  onToggle,
  ...position
}: LinkCandidateRowProps): ReactNode {
  const today = useToday();
  const name = usePartyName(record);
  const caption = formatRecordCaption(record, today);
  const evidence = reasons.filter((reason) => EVIDENCE_REASONS.includes(reason));
  return (
    <RowGroupItem {...position}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        aria-label={formatRecordLabel(kind, name, openAmount, caption)}
        title={name}
        subtitle={
          <>
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {caption}
            </AppText>
            {(isUnused || evidence.length > 0) && (
              <TagRow>
                {isUnused ? (
                  <Badge tone="danger" label={t('review.link.unused')} />
                ) : (
                  evidence.map((reason) => <Badge key={reason} label={t(`review.reasons.${reason}`)} />)
                )}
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
