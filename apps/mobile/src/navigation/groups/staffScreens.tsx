import { ChangePasswordScreen } from '../../screens/staff/ChangePasswordScreen';
import { EditStaffScreen } from '../../screens/staff/EditStaffScreen';
import { NewStaffScreen } from '../../screens/staff/NewStaffScreen';
import { ResetPasswordScreen } from '../../screens/staff/ResetPasswordScreen';
import { StaffDetailScreen } from '../../screens/staff/StaffDetailScreen';
import { StaffListScreen } from '../../screens/staff/StaffListScreen';
import { RootStack } from '../rootStack';

export type StaffParamList = {
  StaffList: undefined;
  StaffDetail: { uid: string };
  NewStaff: undefined;
  EditStaff: { uid: string };
  ResetPassword: { uid: string };
  ChangePassword: undefined;
};

export const staffScreens = (
  <RootStack.Group>
    <RootStack.Screen name="StaffList" component={StaffListScreen} />
    <RootStack.Screen name="StaffDetail" component={StaffDetailScreen} />
    <RootStack.Screen name="NewStaff" component={NewStaffScreen} />
    <RootStack.Screen name="EditStaff" component={EditStaffScreen} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
  </RootStack.Group>
);
