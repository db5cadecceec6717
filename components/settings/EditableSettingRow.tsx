import { useState, type ReactNode } from 'react';
import type { KeyboardTypeOptions } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/core/i18n/translate';
import type { Result } from '@/domain/result';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';

import { SettingRow } from './SettingRow';

interface SettingEditorProps<Value, ErrorCode extends string> {
  title: string;
  fieldLabel?: string;
  hint: string;
  initialText: string;
  keyboardType?: KeyboardTypeOptions;
  parseValue: (text: string) => Result<Value, ErrorCode>;
  describeError: (error: ErrorCode) => string;
  /** Resolves to whether the value was stored. */
  onSave: (value: Value) => Promise<boolean>;
}

function SettingEditor<Value, ErrorCode extends string>({
  title,
  fieldLabel,
  hint,
  initialText,
  keyboardType,
  parseValue,
  describeError,
  onSave,
  onClose,
}: SettingEditorProps<Value, ErrorCode> & { onClose: () => void }): ReactNode {
  const confirmDiscard = useConfirmDiscard();
  const [text, setText] = useState(initialText);
  const result = parseValue(text);

  async function saveValue(): Promise<void> {
    if (result.ok && (await onSave(result.value))) onClose();
  }

  async function closeSheet(): Promise<void> {
    if (text === initialText || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={<Button label={t('common.save')} isDisabled={!result.ok} onPress={saveValue} />}
    >
      <TextField
        label={fieldLabel}
        aria-label={fieldLabel ?? title}
        hint={hint}
        error={result.ok ? null : describeError(result.error)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveValue}
        keyboardType={keyboardType}
        isLeftToRight={keyboardType !== undefined}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}

/** A row that shows a setting's value and edits it in a sheet. */
export function EditableSettingRow<Value, ErrorCode extends string>({
  icon,
  valueText,
  ...editorProps
}: SettingEditorProps<Value, ErrorCode> & { icon: IconName; valueText: string }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SettingRow
        icon={icon}
        title={editorProps.title}
        subtitle={valueText}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <SettingEditor {...editorProps} onClose={() => setIsEditing(false)} />}
    </>
  );
}
