import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { SPACING } from '@/core/theme/tokens';

const STEP_NAMES = ['pick', 'review', 'result'] as const;
const CIRCLE_SIZE = 24;

interface StepNumberProps {
  number: number;
  state: 'done' | 'current' | 'upcoming' | 'tinted';
}

export function StepNumber({ number, state }: StepNumberProps): ReactNode {
  const styles = useStyles();
  const color = ({ done: 'success', current: 'onPrimary', upcoming: 'neutral', tinted: 'info' } as const)[
    state
  ];
  return (
    <View style={[styles.circle, styles[state]]}>
      {state === 'done' ? (
        <Icon name="checkmark" size={15} color={color} />
      ) : (
        <AppText variant="badge" color={color} maxFontSizeMultiplier={1}>
          {number}
        </AppText>
      )}
    </View>
  );
}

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
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: tones.success.fill },
  current: { backgroundColor: colors.primary },
  upcoming: { backgroundColor: tones.neutral.fill },
  tinted: { backgroundColor: tones.info.fill },
  line: { flex: 1, height: 2, borderRadius: 1, backgroundColor: colors.border },
  passedLine: { backgroundColor: tones.success.accent },
}));
