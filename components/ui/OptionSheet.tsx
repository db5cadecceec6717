import type { ReactNode } from 'react';

import type { Tone } from '@/core/theme/tokens';

import { RowGroup } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => unknown;
  onClose: () => void;
}

/** A sheet with a short list of values or actions. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map(({ value, label, description, icon, tone }) => (
          <ListRow
            key={String(value)}
            title={label}
            titleColor={tone === 'danger' ? 'danger' : undefined}
            subtitle={description}
            aria-selected={value === selectedValue}
            leading={icon && <IconTile icon={icon} tone={tone} />}
            trailing={value === selectedValue && <Icon name="checkmark" color="primary" />}
            onPress={() => {
              sheetProps.onClose();
              return onSelect(value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
