import type { ReactNode } from 'react';

import { MessagePreview } from '@/components/reminders/MessagePreview';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/core/i18n/translate';
import { useTemplateEditor } from '@/hooks/settings/useTemplateEditor';

export function ReminderTemplateScreen(): ReactNode {
  const editor = useTemplateEditor();
  return (
    <Screen
      title={t('reminders.message')}
      footer={
        <Button label={t('common.save')} isDisabled={editor.error !== null} onPress={editor.saveTemplate} />
      }
    >
      <TextField
        label={t('settings.template.field')}
        error={editor.error}
        value={editor.text}
        onChangeText={editor.setText}
        onSelectionChange={({ nativeEvent }) => editor.setSelection(nativeEvent.selection)}
        multiline
      />
      <Field label={t('settings.template.insert')}>
        <ChipRow>
          {(['name', 'amount', 'days'] as const).map((name) => (
            <Chip
              key={name}
              label={t(`settings.template.placeholders.${name}`)}
              trailingIcon="add"
              onPress={() => editor.insertText(`{${name}}`)}
            />
          ))}
        </ChipRow>
      </Field>
      {editor.previewText !== '' && (
        <>
          <SectionTitle title={t('settings.template.preview')} />
          <MessagePreview text={editor.previewText} />
        </>
      )}
      {!editor.isDefault && (
        <Button
          label={t('settings.template.reset')}
          variant="text"
          icon="refresh"
          onPress={editor.resetText}
        />
      )}
    </Screen>
  );
}
