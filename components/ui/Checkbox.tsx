import type { ReactNode } from 'react';

import { Icon } from './Icon';

/** The mark only. The row around it is the control, with `role="checkbox"` and `aria-checked`. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={24}
      color={isChecked ? 'primary' : 'muted'}
    />
  );
}
