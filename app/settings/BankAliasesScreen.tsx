import { Fragment, useState, type ReactNode } from 'react';

import { BankAliasSheet } from '@/components/settings/BankAliasSheet';
import { SettingRow } from '@/components/settings/SettingRow';
import { RowGroup } from '@/components/ui/Card';
import { METHOD_ICONS } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { listBanks, type Bank } from '@/domain/banks/banks';
import type { Ledger } from '@/domain/ledger/ledger';
import type { BankAlias } from '@/domain/ledger/records';
import { listOwnAliases } from '@/domain/settings/bankAliases';
import { isolateUserText } from '@/domain/text';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

function listAliasRecords(ledger: Ledger): BankAlias[] {
  return ledger.bankAliases.list();
}

export function BankAliasesScreen(): ReactNode {
  const records = useLedgerSelector(listAliasRecords);
  const [openBank, setOpenBank] = useState<Bank | null>(null);

  return (
    <Screen title={t('settings.banks.title')}>
      <Notice message={t('settings.banks.intro')} />
      {(['bank', 'wallet'] as const).map((kind) => (
        <Fragment key={kind}>
          <SectionTitle title={t(`settings.banks.kinds.${kind}`)} />
          <RowGroup>
            {listBanks()
              .filter((bank) => bank.kind === kind)
              .map((bank) => (
                <SettingRow
                  key={bank.code}
                  icon={kind === 'bank' ? METHOD_ICONS.Bank : METHOD_ICONS.Wallet}
                  title={bank.name}
                  subtitle={joinCaption(
                    ...[...listOwnAliases(records, bank.code), ...bank.aliases].map(isolateUserText),
                  )}
                  onPress={() => setOpenBank(bank)}
                />
              ))}
          </RowGroup>
        </Fragment>
      ))}
      {openBank && <BankAliasSheet bank={openBank} records={records} onClose={() => setOpenBank(null)} />}
    </Screen>
  );
}
