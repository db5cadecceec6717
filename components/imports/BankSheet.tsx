import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Icon, METHOD_ICONS } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import { listBanks, type BankIdentity } from '@/domain/banks/banks';
import { identifyBank, type BankSpellings } from '@/domain/banks/recognizeBank';
import { LIMITS } from '@/domain/ledger/limits';

interface BankSheetProps {
  bank: BankIdentity;
  spellings: BankSpellings;
  onSelect: (bank: BankIdentity) => unknown;
  onClose: () => void;
}

export function BankSheet({ bank, spellings, onSelect, onClose }: BankSheetProps): ReactNode {
  const [typedName, setTypedName] = useState(bank.bankName ?? '');

  function selectBank(selectedBank: BankIdentity): void {
    onClose();
    onSelect(selectedBank);
  }

  function submitTypedName(): void {
    selectBank(identifyBank(typedName, spellings));
  }

  return (
    <Sheet
      title={t('imports.bank.title')}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <TextField
            label={t('imports.bank.otherName')}
            placeholder={t('imports.bank.otherPlaceholder')}
            value={typedName}
            onChangeText={setTypedName}
            maxLength={LIMITS.nameLength}
            returnKeyType="done"
            onSubmitEditing={submitTypedName}
            trailing={
              typedName.trim() !== '' && (
                <IconButton
                  icon="checkmark-circle"
                  color="primary"
                  label={t('common.save')}
                  onPress={submitTypedName}
                />
              )
            }
          />
        </View>
      }
    >
      <RowGroup>
        {listBanks().map(({ code, name, kind }) => (
          <ListRow
            key={code}
            title={name}
            aria-label={name}
            aria-selected={code === bank.bankCode}
            leading={<Icon name={METHOD_ICONS[kind === 'bank' ? 'Bank' : 'Wallet']} />}
            trailing={code === bank.bankCode && <Icon name="checkmark" color="primary" />}
            onPress={() => selectBank({ bankCode: code, bankName: null })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
