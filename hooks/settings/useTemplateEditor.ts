import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { t } from '@/core/i18n/translate';
import { getSettings } from '@/domain/ledger/merchant';
import { fillReminderTemplate } from '@/domain/reminders/reminderTemplate';
import { parseReminderTemplate } from '@/domain/settings/settingsInput';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { useSaveSettings } from './useSaveSettings';

const DEFAULT_TEMPLATE = t('reminders.defaultTemplate');
const SAMPLE_VALUES = { name: t('settings.template.sampleName'), amount: 45_000, days: 12 };

interface Selection {
  start: number;
  end: number;
}

interface TemplateEditor {
  text: string;
  previewText: string;
  error: string | null;
  isDefault: boolean;
  setText: (text: string) => void;
  setSelection: (selection: Selection) => void;
  /** Inserts at the cursor, or at the end if the field has not been focused. */
  insertText: (insertion: string) => void;
  resetText: () => void;
  saveTemplate: () => Promise<void>;
}

export function useTemplateEditor(): TemplateEditor {
  const navigation = useNavigation();
  const savedTemplate = useLedgerSelector(getSettings).reminderTemplate ?? DEFAULT_TEMPLATE;
  const saveSettings = useSaveSettings();
  const [text, setText] = useState(savedTemplate);
  const selection = useRef<Selection>({ start: text.length, end: text.length });
  const allowLeaving = useDiscardGuard(text !== savedTemplate);
  const template = parseReminderTemplate(text);

  return {
    text,
    previewText: fillReminderTemplate(text.trim(), SAMPLE_VALUES),
    error: template.ok ? null : t(`settings.template.errors.${template.error}`),
    isDefault: text === DEFAULT_TEMPLATE,
    setText,
    setSelection(nextSelection) {
      selection.current = nextSelection;
    },
    insertText(insertion) {
      const { start, end } = selection.current;
      selection.current = { start: start + insertion.length, end: start + insertion.length };
      setText(text.slice(0, start) + insertion + text.slice(end));
    },
    resetText: () => setText(DEFAULT_TEMPLATE),
    async saveTemplate() {
      if (!template.ok) return;
      if (
        !(await saveSettings({
          reminderTemplate: template.value === DEFAULT_TEMPLATE ? null : template.value,
        }))
      )
        return;
      allowLeaving();
      navigation.goBack();
    },
  };
}
