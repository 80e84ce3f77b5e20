import { ChangePasswordScreen } from '../../screens/staff/ChangePasswordScreen';
import { StaffListScreen } from '../../screens/staff/StaffListScreen';
import { RootStack } from '../rootStack';

export type StaffParamList = {
  StaffList: undefined;
  ChangePassword: undefined;
};

export const staffScreens = (
  <RootStack.Group>
    <RootStack.Screen name="StaffList" component={StaffListScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
  </RootStack.Group>
);
