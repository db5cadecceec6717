import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/core/i18n/translate';
import type { Bank } from '@/domain/banks/banks';
import type { BankAlias } from '@/domain/ledger/records';
import { addBankAlias, listOwnAliases, parseBankAlias, removeBankAlias } from '@/domain/settings/bankAliases';
import { useCommit } from '@/hooks/useCommit';

interface BankAliasSheetProps {
  bank: Bank;
  /** The merchant's aliases of every bank. */
  records: readonly BankAlias[];
  onClose: () => void;
}

export function BankAliasSheet({ bank, records, onClose }: BankAliasSheetProps): ReactNode {
  const commit = useCommit();
  const [text, setText] = useState('');
  const alias = parseBankAlias(records, bank.code, text);
  const ownAliases = listOwnAliases(records, bank.code);

  async function addAlias(): Promise<void> {
    if (alias.ok && (await commit((_ledger, context) => addBankAlias(bank.code, alias.value, context))))
      setText('');
  }

  return (
    <Sheet
      title={bank.name}
      onClose={onClose}
      footer={<Button label={t('settings.banks.add')} isDisabled={!alias.ok} onPress={addAlias} />}
    >
      <Field label={t('settings.banks.builtIn')}>
        <Row style={styles.badges}>
          {[bank.name, ...bank.aliases].map((name) => (
            <Badge key={name} label={name} tone="neutral" />
          ))}
        </Row>
      </Field>
      {ownAliases.length > 0 && (
        <Field label={t('settings.banks.own')}>
          <RowGroup>
            {ownAliases.map((name) => (
              <ListRow
                key={name}
                title={name}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    size={20}
                    color="danger"
                    label={t('settings.banks.remove', { alias: name })}
                    onPress={() =>
                      commit((ledger) => removeBankAlias(ledger, bank.code, name), {
                        message: t('settings.banks.removed'),
                        canUndo: true,
                      })
                    }
                  />
                }
              />
            ))}
          </RowGroup>
        </Field>
      )}
      <TextField
        label={t('settings.banks.field')}
        error={alias.ok || text === '' ? null : t(`settings.banks.errors.${alias.error}`)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addAlias}
        returnKeyType="done"
        autoCorrect={false}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: 'wrap' } });
