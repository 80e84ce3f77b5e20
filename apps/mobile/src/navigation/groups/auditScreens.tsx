import type { PeriodKey } from '@toshdaftar/domain';

import { ChangeLogScreen } from '../../screens/changeLog/ChangeLogScreen';
import { ClosePeriodScreen } from '../../screens/periods/ClosePeriodScreen';
import { ReopenPeriodScreen } from '../../screens/periods/ReopenPeriodScreen';
import { RootStack } from '../rootStack';

export type AuditParamList = {
  /** `entityId` shows one record's history. `uid` starts with one person's changes. */
  ChangeLog: { entityId?: string; uid?: string } | undefined;
  ClosePeriod: PeriodKey | undefined;
  ReopenPeriod: PeriodKey;
};

export const auditScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ChangeLog" component={ChangeLogScreen} />
    <RootStack.Screen name="ClosePeriod" component={ClosePeriodScreen} />
    <RootStack.Screen name="ReopenPeriod" component={ReopenPeriodScreen} />
  </RootStack.Group>
);
