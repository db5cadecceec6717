import { act, render } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { OverlayHost } from '@/components/ui/Overlay';
import { AdaptersProvider } from '@/core/adapters/AdaptersProvider';
import { ToastProvider } from '@/core/feedback/ToastProvider';
import { ThemeProvider } from '@/core/theme/ThemeProvider';
import type { Adapters } from '@/services/adapters/types';

import { createTestAdapters } from './testAdapters';

/** Renders a UI primitive with the providers that it needs, and waits until the theme has loaded. */
export async function renderComponent(element: ReactNode, overrides?: Partial<Adapters>): Promise<void> {
  render(
    <AdaptersProvider adapters={createTestAdapters(overrides)}>
      <ThemeProvider>
        <ToastProvider>
          <OverlayHost>{element}</OverlayHost>
        </ToastProvider>
      </ThemeProvider>
    </AdaptersProvider>,
  );
  await act(async () => {});
}
