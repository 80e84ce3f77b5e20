import type { Division, Ledger } from '@toshdaftar/domain';

import { ExportScreen } from '../../screens/exportData/ExportScreen';
import { MonthlyReportScreen } from '../../screens/reports/MonthlyReportScreen';
import { TelegramSettingsScreen } from '../../screens/telegram/TelegramSettingsScreen';
import { RootStack } from '../rootStack';

export type ReportParamList = {
  MonthlyReport: { month?: string } | undefined;
  ReportEntries: { title: string; month: string; ledger: Ledger; subjectId?: string; division?: Division };
  Export: undefined;
  TelegramSettings: undefined;
};

export const reportScreens = (
  <RootStack.Group>
    <RootStack.Screen name="MonthlyReport" component={MonthlyReportScreen} />
    <RootStack.Screen name="Export" component={ExportScreen} />
    <RootStack.Screen name="TelegramSettings" component={TelegramSettingsScreen} />
  </RootStack.Group>
);
