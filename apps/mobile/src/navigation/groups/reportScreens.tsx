import type { Division } from '@toshdaftar/domain';

import type { ExportSelection } from '../../csv/datasets';
import type { FigureFilter } from '../../hooks/data/useReportDetails';
import { ExportScreen } from '../../screens/exportData/ExportScreen';
import { DivisionReportScreen } from '../../screens/reports/DivisionReportScreen';
import { MonthlyReportScreen } from '../../screens/reports/MonthlyReportScreen';
import { ReportBalancesScreen } from '../../screens/reports/ReportBalancesScreen';
import { ReportEntriesScreen } from '../../screens/reports/ReportEntriesScreen';
import { ReportGuard } from '../../screens/reports/ReportGuard';
import { ReportWagesScreen } from '../../screens/reports/ReportWagesScreen';
import { TelegramSettingsScreen } from '../../screens/telegram/TelegramSettingsScreen';
import { RootStack } from '../rootStack';

export type ReportParamList = {
  MonthlyReport: { month?: string } | undefined;
  DivisionReport: { month: string; division: Division };
  ReportEntries: FigureFilter & { title: string };
  ReportWages: { month: string; division?: Division };
  ReportBalances: { month: string; figure: 'opening' | 'closing' };
  Export: Partial<ExportSelection> | undefined;
  TelegramSettings: undefined;
};

export const reportScreens = (
  <RootStack.Group>
    <RootStack.Group screenLayout={({ children }) => <ReportGuard>{children}</ReportGuard>}>
      <RootStack.Screen name="MonthlyReport" component={MonthlyReportScreen} />
      <RootStack.Screen name="DivisionReport" component={DivisionReportScreen} />
      <RootStack.Screen name="ReportEntries" component={ReportEntriesScreen} />
      <RootStack.Screen name="ReportWages" component={ReportWagesScreen} />
      <RootStack.Screen name="ReportBalances" component={ReportBalancesScreen} />
    </RootStack.Group>
    <RootStack.Screen name="Export" component={ExportScreen} />
    <RootStack.Screen name="TelegramSettings" component={TelegramSettingsScreen} />
  </RootStack.Group>
);
