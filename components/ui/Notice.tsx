import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/core/theme/ThemeProvider';
import { RADII, SPACING, type Tone } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

const TONE_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'alert-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  children?: ReactNode;
}

/** A tinted message inside a screen, optionally with buttons below it. */
export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  children,
}: NoticeProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Column
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].fill }]}
    >
      <Row style={styles.content}>
        <Icon name={icon} color={tone} />
        <Column isFlexible>
          {title ? (
            <AppText weight="semibold" color={tone}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.card },
  content: { alignItems: 'flex-start' },
});
