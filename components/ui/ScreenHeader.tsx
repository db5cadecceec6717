import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';

import { AppText } from './AppText';
import { DIRECTIONAL_ICONS } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps): ReactNode {
  return (
    <Row gap="xs" style={styles.header}>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon={DIRECTIONAL_ICONS.back} label={t('common.back')} onPress={onBack} />
        </View>
      )}
      <Column isFlexible>
        <AppText variant="title" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  back: { marginStart: -SPACING.md },
});
