import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { useTheme } from '@/core/theme/ThemeProvider';
import { RADII, SPACING } from '@/core/theme/tokens';
import type { ImportKind } from '@/domain/ledger/records';
import { useSingleFlight } from '@/hooks/useSingleFlight';

const FILE_FORMATS = ['XLSX', 'XLS', 'CSV'];
const ICON_SIZE = 64;

interface FileCardProps {
  kind: ImportKind;
  isReading: boolean;
  onPick: () => Promise<void>;
}

export function FileCard({ kind, isReading, onPick }: FileCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { runHandler } = useSingleFlight(onPick);
  const title = t(isReading ? 'imports.pick.reading' : `imports.pick.action.${kind}`);
  return (
    <Touchable
      aria-label={title}
      aria-busy={isReading}
      disabled={isReading}
      onPress={runHandler}
      style={styles.card}
    >
      {isReading ? (
        <View style={styles.spinner}>
          <ActivityIndicator size="large" color={colors.primary} />
        </View>
      ) : (
        <IconTile icon="document-attach-outline" size={ICON_SIZE} />
      )}
      <Column>
        <AppText variant="heading" color={isReading ? 'text' : 'primary'} isCentered>
          {title}
        </AppText>
        <AppText color="muted" isCentered>
          {t(isReading ? 'imports.pick.readingHint' : `imports.pick.hint.${kind}`)}
        </AppText>
      </Column>
      <Row>
        {FILE_FORMATS.map((format) => (
          <Badge key={format} label={format} tone="neutral" />
        ))}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  spinner: { height: ICON_SIZE, justifyContent: 'center' },
}));
