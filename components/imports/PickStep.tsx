import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { StepNumber } from '@/components/ui/StepNumber';
import { t } from '@/core/i18n/translate';
import type { ImportKind } from '@/domain/ledger/records';
import type { ImportFlow, ImportStep } from '@/hooks/imports/useImportFlow';
import { useShareTemplate } from '@/hooks/imports/useShareTemplate';

import { FileCard } from './FileCard';
import { KIND_ICONS } from './kindIcons';
import { RefusalNotice } from './RefusalNotice';
import { StepIndicator } from './StepIndicator';

const KINDS: readonly ImportKind[] = ['Sales', 'Bank'];
const GUIDE_STEPS = ['first', 'second', 'third'] as const;

function Guide({ kind }: { kind: ImportKind }): ReactNode {
  return (
    <Card>
      <Column gap="md">
        <AppText variant="rowTitle" role="heading">
          {t(`imports.pick.guideTitle.${kind}`)}
        </AppText>
        {GUIDE_STEPS.map((name, index) => (
          <Row key={name} gap="md" style={styles.guideStep}>
            <StepNumber number={index + 1} state="tinted" />
            <AppText style={styles.text}>{t(`imports.pick.guide.${kind}.${name}`)}</AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

interface PickStepProps {
  flow: ImportFlow;
  refused: Extract<ImportStep, { name: 'pick' }>['refused'];
}

export function PickStep({ flow, refused }: PickStepProps): ReactNode {
  const navigation = useNavigation();
  const shareTemplate = useShareTemplate();
  const { kind, isBusy } = flow;
  return (
    <Screen
      title={t('common.actions.import')}
      toolbar={<StepIndicator stepName="pick" />}
      actions={
        <IconButton
          icon="time-outline"
          label={t('imports.history.title')}
          onPress={() => navigation.navigate('ImportHistory')}
        />
      }
    >
      <SegmentedControl
        label={t('imports.kindLabel')}
        options={KINDS.map((value) => ({
          value,
          label: t(`imports.kinds.${value}`),
          icon: KIND_ICONS[value],
        }))}
        value={kind}
        onChange={flow.restart}
      />
      {refused && !isBusy && (
        <RefusalNotice refusal={refused.refusal}>
          {refused.refusal === 'invalid_encoding' && (
            <Button
              isCompact
              label={t('imports.readAsWindows')}
              onPress={() => flow.readFile(refused.file, 'windows-1256')}
            />
          )}
        </RefusalNotice>
      )}
      <FileCard kind={kind} isReading={isBusy} onPick={flow.pickFile} />
      <Guide kind={kind} />
      {kind === 'Sales' && (
        <Button
          variant="outlined"
          icon="share-outline"
          label={t('imports.template.action')}
          onPress={shareTemplate}
        />
      )}
      <Row gap="xs" style={styles.privacy}>
        <Icon name="lock-closed-outline" size={14} />
        <AppText variant="caption" color="muted" style={styles.text}>
          {t('imports.pick.privacy')}
        </AppText>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  guideStep: { alignItems: 'flex-start' },
  text: { flexShrink: 1 },
  privacy: { justifyContent: 'center' },
});
