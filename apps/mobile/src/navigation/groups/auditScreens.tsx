import { ChangeLogScreen } from '../../screens/changeLog/ChangeLogScreen';
import { ClosePeriodScreen } from '../../screens/periods/ClosePeriodScreen';
import { RootStack } from '../rootStack';

export type AuditParamList = {
  ChangeLog: { entityId?: string } | undefined;
  ClosePeriod: undefined;
};

export const auditScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ChangeLog" component={ChangeLogScreen} />
    <RootStack.Screen name="ClosePeriod" component={ClosePeriodScreen} />
  </RootStack.Group>
);
