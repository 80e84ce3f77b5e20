import { DeliveryNoteScreen } from '../../screens/documents/DeliveryNoteScreen';
import { PayslipScreen } from '../../screens/documents/PayslipScreen';
import { StatementScreen } from '../../screens/documents/StatementScreen';
import { RootStack } from '../rootStack';

export type DocumentParamList = {
  Statement: { customerId: string };
  Payslip: { workerId: string; month: string };
  DeliveryNote: { entryId: string };
};

export const documentScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Statement" component={StatementScreen} />
    <RootStack.Screen name="Payslip" component={PayslipScreen} />
    <RootStack.Screen name="DeliveryNote" component={DeliveryNoteScreen} />
  </RootStack.Group>
);
