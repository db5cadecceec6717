import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Stack';
import { StepNumber } from '@/components/ui/StepNumber';
import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { SPACING } from '@/core/theme/tokens';

const STEP_NAMES = ['pick', 'review', 'result'] as const;

export function StepIndicator({ stepName }: { stepName: (typeof STEP_NAMES)[number] }): ReactNode {
  const styles = useStyles();
  const currentIndex = STEP_NAMES.indexOf(stepName);
  const label = t('imports.steps.label', { number: currentIndex + 1, name: t(`imports.steps.${stepName}`) });
  return (
    <Row accessible aria-label={label} style={styles.row}>
      {STEP_NAMES.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <View style={[styles.line, index <= currentIndex && styles.passedLine]} />}
          <StepNumber
            number={index + 1}
            state={index < currentIndex ? 'done' : index === currentIndex ? 'current' : 'upcoming'}
          />
          <AppText
            variant="label"
            color={index === currentIndex ? 'text' : 'muted'}
            maxFontSizeMultiplier={1.1}
          >
            {t(`imports.steps.${name}`)}
          </AppText>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: { paddingBottom: SPACING.xs },
  line: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.border },
  passedLine: { backgroundColor: tones.success.accent },
}));
