import type { ReactNode } from 'react';

import { createRequiredContext } from '@/core/createRequiredContext';
import type { Adapters } from '@/services/adapters/types';

const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersProvider');
export { useAdapters };

export function AdaptersProvider({
  adapters,
  children,
}: {
  adapters: Adapters;
  children: ReactNode;
}): ReactNode {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}
