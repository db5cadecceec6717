import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useCurrentToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { CONTROL_HEIGHT, SPACING } from '@/core/theme/tokens';

/** The bottom padding that lets a list scroll clear of the button. */
export const NEW_SALE_BUTTON_CLEARANCE = CONTROL_HEIGHT + 2 * SPACING.lg;
const OFFSET_ABOVE_TOAST = 92;

/** Floats over the list, and above a toast, so that the next sale can start at once. */
export function NewSaleButton(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const toast = useCurrentToast();
  return (
    <Button
      label={t('common.actions.newSale')}
      icon="add"
      onPress={() => navigation.navigate('SaleForm')}
      style={[styles.button, toast && styles.aboveToast]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    end: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  aboveToast: { bottom: OFFSET_ABOVE_TOAST },
}));
