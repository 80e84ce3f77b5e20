import { EntryDetailScreen } from '../../screens/entries/EntryDetailScreen';
import { EntryListScreen } from '../../screens/entries/EntryListScreen';
import { ExpenseFormScreen } from '../../screens/entries/ExpenseFormScreen';
import { PaymentFormScreen } from '../../screens/entries/PaymentFormScreen';
import { QueueScreen } from '../../screens/queue/QueueScreen';
import type { DetailParams, EntryFormParams } from '../params';
import { RootStack } from '../rootStack';

export type EntryParamList = {
  EntryList: undefined;
  EntryDetail: DetailParams;
  ExpenseForm: EntryFormParams | undefined;
  PaymentForm: (EntryFormParams & { customerId?: string }) | undefined;
  Queue: undefined;
};

export const entryScreens = (
  <RootStack.Group>
    <RootStack.Screen name="EntryList" component={EntryListScreen} />
    <RootStack.Screen name="EntryDetail" component={EntryDetailScreen} />
    <RootStack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
    <RootStack.Screen name="PaymentForm" component={PaymentFormScreen} />
    <RootStack.Screen name="Queue" component={QueueScreen} />
  </RootStack.Group>
);
