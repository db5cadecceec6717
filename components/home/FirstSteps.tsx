import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/brand/BrandMark';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { StepNumber } from '@/components/ui/StepNumber';
import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { SPACING } from '@/core/theme/tokens';

import { useHomeActions } from './HomeActions';

const STEPS = ['newSale', 'import', 'reconcile'] as const;

/** Home before the first record: the three actions, in the order of the job. */
export function FirstSteps(): ReactNode {
  const styles = useStyles();
  const actions = useHomeActions();
  return (
    <>
      <Row gap="md" style={styles.introduction}>
        <BrandMark size={52} />
        <Column isFlexible>
          <AppText variant="heading" role="heading">
            {t('home.firstSteps.title')}
          </AppText>
          <AppText color="muted">{t('home.firstSteps.subtitle')}</AppText>
        </Column>
      </Row>
      <Card style={styles.card}>
        {STEPS.map((step, index) => {
          const isLast = index === STEPS.length - 1;
          return (
            <Row key={step} gap="md" style={styles.step}>
              <Column style={styles.rail}>
                <StepNumber number={index + 1} state={index === 0 ? 'current' : 'tinted'} />
                {!isLast && <View style={styles.connector} />}
              </Column>
              <Column gap="sm" isFlexible style={!isLast && styles.spacedStep}>
                <Column>
                  <AppText variant="heading">{t(`home.firstSteps.${step}.title`)}</AppText>
                  <AppText color="muted">{t(`home.firstSteps.${step}.message`)}</AppText>
                </Column>
                <Button {...actions[step]} variant={index === 0 ? 'filled' : 'tinted'} />
              </Column>
            </Row>
          );
        })}
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  introduction: { paddingVertical: SPACING.sm },
  card: { padding: SPACING.lg },
  step: { alignItems: 'stretch' },
  spacedStep: { paddingBottom: SPACING.xl },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: SPACING.xs, backgroundColor: colors.border },
}));
