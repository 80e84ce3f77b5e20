import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { AuditParamList } from './groups/auditScreens';
import type { CustomerParamList } from './groups/customerScreens';
import type { DocumentParamList } from './groups/documentScreens';
import type { EntryParamList } from './groups/entryScreens';
import type { FinanceParamList } from './groups/financeScreens';
import type { ProductParamList } from './groups/productScreens';
import type { ReportParamList } from './groups/reportScreens';
import type { SettingsParamList } from './groups/settingsScreens';
import type { StaffParamList } from './groups/staffScreens';
import type { WorkParamList } from './groups/workScreens';
import type { WorkerParamList } from './groups/workerScreens';

export type TabParamList = Record<'Home' | 'Quarry' | 'Crusher' | 'Enterprise' | 'More', undefined>;

type StartParamList = {
  FirstSync: undefined;
  BusinessSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootStackParamList = StartParamList &
  AuditParamList &
  CustomerParamList &
  DocumentParamList &
  EntryParamList &
  FinanceParamList &
  ProductParamList &
  ReportParamList &
  SettingsParamList &
  StaffParamList &
  WorkParamList &
  WorkerParamList;

export type RouteName = keyof RootStackParamList;
export type ScreenProps<Name extends RouteName> = StackScreenProps<RootStackParamList, Name>;

// React Navigation reads the types of `useNavigation` from this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
