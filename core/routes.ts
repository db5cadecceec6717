import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Period } from '@/domain/dates';
import type { CalendarMonth, ImportKind, SaleStatus } from '@/domain/ledger/records';
import type { LinkSource } from '@/domain/review/linkSelection';
import type { ResultsTab } from '@/domain/review/results';

export type TabParamList = {
  Home: undefined;
  Sales: { month?: CalendarMonth; status?: SaleStatus; savedSaleId?: string } | undefined;
  Customers: undefined;
};

export type RootStackParamList = {
  /** Sign-in as the only screen, while signed out. */
  Welcome: undefined;
  SignIn: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SaleForm: { saleId?: string; customerId?: string } | undefined;

  Import: { kind?: ImportKind } | undefined;
  ImportHistory: undefined;

  /** `startsRun` is for a button that already read «طابِق» and named the period. */
  Reconcile: { period?: Period; startsRun?: boolean } | undefined;
  /** `bankLineId` opens that line's sheet. */
  Results: { period: Period; tab?: ResultsTab; isAfterRun?: boolean; bankLineId?: string };
  Link: LinkSource;

  Customer: { customerId: string };
  Reminders: undefined;

  Settings: undefined;
  ReminderTemplate: undefined;
  BankAliases: undefined;
  DeleteData: undefined;
};

declare global {
  // React Navigation types `useNavigation` through this interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
