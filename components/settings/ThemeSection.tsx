import type { ReactNode } from 'react';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/ThemeProvider';
import { useReportError } from '@/hooks/useReportError';

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: t(`settings.themes.${value}`),
}));

export function ThemeSection(): ReactNode {
  const { preference, savePreference } = useTheme();
  const reportError = useReportError();
  return (
    <>
      <SectionTitle title={t('settings.sections.theme')} />
      <SegmentedControl
        label={t('settings.sections.theme')}
        options={THEME_OPTIONS}
        value={preference}
        onChange={(value) => savePreference(value).catch(reportError)}
      />
    </>
  );
}
